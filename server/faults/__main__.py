"""Kills the API, the worker, Redis and PostgreSQL under load, and verifies every upload."""

import argparse
import asyncio
import sys
from collections import Counter
from contextlib import AsyncExitStack
from itertools import cycle
from random import Random

from faults.traffic import TrafficLog, request_exports, upload_welds
from faults.verification import count_export_states, count_exported_welds, count_upload_defects
from harness.client import open_client
from harness.data import create_site
from harness.process import Service
from harness.stack import DEFAULT_FIRST_PORT, Stack, run_stack

API_PROCESS_COUNT = 2
MAX_ROUND_COUNT = 5
UPTIME_RANGE_S = (1.5, 3.5)
DOWNTIME_RANGE_S = (0.1, 1.5)


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(
        prog="npm run test:faults --",
        description=__doc__,
        formatter_class=argparse.ArgumentDefaultsHelpFormatter,
    )
    parser.add_argument(
        "--rounds",
        type=int,
        choices=range(1, MAX_ROUND_COUNT + 1),
        default=3,
        help="how often each service is killed",
    )
    parser.add_argument("--seed", type=int, default=1, help="for the order and timing of kills")
    parser.add_argument("--first-port", type=int, default=DEFAULT_FIRST_PORT, help="uses 4 ports")
    return parser.parse_args()


async def kill_services(services: list[Service], round_count: int, seed: int) -> Counter[str]:
    random = Random(seed)
    kill_counts: Counter[str] = Counter()
    for _ in range(round_count):
        for service in random.sample(services, len(services)):
            await asyncio.sleep(random.uniform(*UPTIME_RANGE_S))
            if not service.is_running():
                raise RuntimeError(f"{service.name} exited:\n{service.log_path.read_text()}")
            print(f"Killing {service.name}", file=sys.stderr)
            await asyncio.to_thread(service.kill)
            kill_counts[service.name] += 1
            await asyncio.sleep(random.uniform(*DOWNTIME_RANGE_S))
            await asyncio.to_thread(service.start)
    return kill_counts


def format_counts(counts: Counter[str]) -> str:
    parts = ", ".join(f"{name}: {count}" for name, count in sorted(counts.items()))
    return f"{counts.total()} ({parts})"


async def run_faults(stack: Stack, round_count: int, seed: int) -> bool:
    """Print the counts, and return whether the run found no defect."""
    site = create_site()
    api_processes = [stack.start_api() for _ in range(API_PROCESS_COUNT)]
    services = [*api_processes, stack.start_worker(), stack.redis, stack.postgresql]
    traffic = TrafficLog()
    faults_ended = asyncio.Event()

    async with AsyncExitStack() as clients:
        manager, *welders = [
            await clients.enter_async_context(open_client(api_url, account))
            for api_url, account in zip(cycle(stack.api_urls), [site.manager, *site.welders])
        ]
        async with asyncio.TaskGroup() as tasks:
            for welder in welders:
                tasks.create_task(upload_welds(welder, site.project_id, traffic, faults_ended))
            tasks.create_task(request_exports(manager, site.project_id, traffic, faults_ended))
            kill_counts = await kill_services(services, round_count, seed)
            faults_ended.set()

    print("Verifying; an interrupted export fails only at its deadline", file=sys.stderr)
    async with open_client(stack.api_urls[0], site.manager) as manager:
        defects = await count_upload_defects(manager, site.project_id, traffic)
        export_states = await count_export_states(manager, site.project_id, traffic)
        exported_weld_count = await count_exported_welds(manager, site.project_id)

    defects["Welds missing from the last export"] = len(traffic.welds) - exported_weld_count
    # An outage must answer 503; a 500 is an unhandled exception.
    defects["Responses with status 500"] = traffic.request_outcomes["status 500"]
    report = {
        "Kills": format_counts(kill_counts),
        "Requests": format_counts(traffic.request_outcomes),
        "Welds acknowledged": len(traffic.welds),
        "Photos acknowledged": sum(map(len, traffic.photo_ids_by_weld.values())),
        "Export jobs": format_counts(export_states),
        **defects,
    }
    print("| Count | Value |\n|---|---|")
    for name, value in report.items():
        print(f"| {name} | {value} |")
    return not any(defects.values())


def main() -> None:
    arguments = parse_arguments()
    with run_stack(arguments.first_port) as stack:
        is_passed = asyncio.run(run_faults(stack, arguments.rounds, arguments.seed))
    sys.exit(0 if is_passed else "The fault run found defects.")


if __name__ == "__main__":
    main()
