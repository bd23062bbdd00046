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


TASKS = {
    "parts": Task(line_count=4, example_count=5000, step_count=18000),
    "melody": Task(line_count=2, example_count=2500, step_count=7000),
}


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("vocals", type=Path, help="directory of vocadito clips and labels")
    parser.add_argument("sound_font", type=Path, help="General MIDI SoundFont")
    parser.add_argument("--seed", type=int, default=1)
    parser.add_argument("--tasks", nargs="+", choices=TASKS, default=list(TASKS))
    return parser.parse_args()


def generate_dataset(name: str, arguments: argparse.Namespace) -> Dataset:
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
    return Dataset([path], TASKS[name].line_count, arguments.seed)


def main() -> None:
    arguments = parse_arguments()
    logging.basicConfig(level=logging.INFO, format="%(message)s")
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)
    BUILD_DIRECTORY.mkdir(exist_ok=True)

    for name in arguments.tasks:
        dataset = generate_dataset(name, arguments)
        torch.manual_seed(arguments.seed)
        network = EnsembleNetwork(TASKS[name].line_count)
        train_network(network, dataset, TASKS[name].step_count, BUILD_DIRECTORY / f"{name}.pt")
        export_network(network, NETWORK_DIRECTORY / f"{name}.json.gz")
        features = dataset.sample_batch(1, PARITY_FRAME_COUNT).features[0]
        export_parity_case(network, features, NETWORK_DIRECTORY / f"testdata/{name}.json.gz")


if __name__ == "__main__":
    main()
