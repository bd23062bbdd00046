"""Generates the training data, trains the onset network and writes its weights."""

import argparse
import logging
import subprocess
import tempfile
from pathlib import Path

import torch

from solo.optimise import load_rows, train_network

SERVER_DIRECTORY = Path(__file__).resolve().parents[2]
WEIGHTS_PATH = SERVER_DIRECTORY / "internal/transcribe/notes/weights.f32"
# Every third singer is left out of training, so that accuracy can be measured on them.
HELD_OUT_NAMES = [f"S{number}" for number in range(1, 29, 3)]


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("recordings", type=Path, help="directory of vocadito clips and labels")
    parser.add_argument("sound_font", type=Path, help="FluidR3_GM.sf2")
    parser.add_argument("--seed", type=int, default=1)
    # With many more steps, the network memorises the few real recordings.
    parser.add_argument("--step-count", type=int, default=3000)
    return parser.parse_args()


def main() -> None:
    arguments = parse_arguments()
    logging.basicConfig(level=logging.INFO, format="%(message)s")
    torch.manual_seed(arguments.seed)
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)

    with tempfile.TemporaryDirectory() as directory:
        command = ["go", "run", "./training/solo/examples", f"-seed={arguments.seed}"]
        command += [f"-recordings={arguments.recordings.resolve()}", f"-output={directory}"]
        command += [f"-sound-font={arguments.sound_font.resolve()}"]
        command += [f"-held-out={','.join(HELD_OUT_NAMES)}"]
        subprocess.run(command, cwd=SERVER_DIRECTORY, check=True)
        synthetic = load_rows(Path(directory, "synthetic.f32"))
        recorded = load_rows(Path(directory, "recorded.f32"))
    train_network(synthetic, recorded, arguments.step_count).write_weights(WEIGHTS_PATH)


if __name__ == "__main__":
    main()
