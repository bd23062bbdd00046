"""Synthesises the training sets, trains the ensemble networks and writes their weights."""

import argparse
import logging
import subprocess
from pathlib import Path
from typing import NamedTuple

import torch

from ensemble.dataset import Dataset
from ensemble.export import export_network, export_parity_case
from ensemble.network import EnsembleNetwork
from ensemble.optimise import train_network

SERVER_DIRECTORY = Path(__file__).resolve().parents[2]
NETWORK_DIRECTORY = SERVER_DIRECTORY / "internal/transcribe/ensemble/network"
BUILD_DIRECTORY = SERVER_DIRECTORY / "training/build"
PARITY_FRAME_COUNT = 40


class Task(NamedTuple):
    line_count: int
    example_count: int
    step_count: int
    learning_rate: float = 4e-3
    base: str | None = None
    """An earlier task whose network this one trains further, on the examples of both."""


TASKS = {
    "parts": Task(line_count=4, example_count=5000, step_count=18000),
    "motets": Task(
        line_count=4, example_count=2000, step_count=3000, learning_rate=1.5e-3, base="parts"
    ),
    "melody": Task(line_count=2, example_count=2500, step_count=7000),
}


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("vocals", type=Path, help="directory of vocadito clips and labels")
    parser.add_argument("sound_font", type=Path, help="General MIDI SoundFont")
    parser.add_argument("--seed", type=int, default=1)
    parser.add_argument("--tasks", nargs="+", choices=TASKS, default=list(TASKS))
    return parser.parse_args()


def generate_examples(name: str, arguments: argparse.Namespace) -> Path:
    path = BUILD_DIRECTORY / f"{name}.bin"
    flags = {
        "task": name,
        "example-count": TASKS[name].example_count,
        "seed": arguments.seed,
        "vocals": arguments.vocals.resolve(),
        "sound-font": arguments.sound_font.resolve(),
        "cache": BUILD_DIRECTORY,
        "output": path,
    }
    command = ["go", "run", "./training/ensemble/generate"]
    command += [f"-{flag}={value}" for flag, value in flags.items()]
    subprocess.run(command, cwd=SERVER_DIRECTORY, check=True)
    return path


def run_task(name: str, arguments: argparse.Namespace) -> None:
    task = TASKS[name]
    example_paths = [generate_examples(name, arguments)]
    torch.manual_seed(arguments.seed)
    network = EnsembleNetwork(task.line_count)
    if task.base:
        network.load_state_dict(torch.load(BUILD_DIRECTORY / f"{task.base}.pt"))
        example_paths.append(BUILD_DIRECTORY / f"{task.base}.bin")
    dataset = Dataset(example_paths, task.line_count, arguments.seed)
    checkpoint_path = BUILD_DIRECTORY / f"{name}.pt"
    train_network(network, dataset, task.step_count, task.learning_rate, checkpoint_path)

    file_name = f"{task.base or name}.json.gz"
    export_network(network, NETWORK_DIRECTORY / file_name)
    features = dataset.sample_batch(1, PARITY_FRAME_COUNT).features[0]
    export_parity_case(network, features, NETWORK_DIRECTORY / "testdata" / file_name)


def main() -> None:
    arguments = parse_arguments()
    logging.basicConfig(level=logging.INFO, format="%(message)s")
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)
    BUILD_DIRECTORY.mkdir(exist_ok=True)

    for name in arguments.tasks:
        run_task(name, arguments)


if __name__ == "__main__":
    main()
