import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

from redis import RedisError
from redis.asyncio import Redis
from redis.asyncio.client import PubSub
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff

from trenchlog.config import get_settings
from trenchlog.live.publisher import get_channel_name
from trenchlog.redis_client import REDIS_TIMEOUT_S

MAX_QUEUED_EVENTS = 1000
SUBSCRIBE_TIMEOUT_S = 3
PING_INTERVAL_S = 5

logger = logging.getLogger(__name__)


class EventsLostError(Exception):
    """The subscription failed or the listener fell behind, so its client has to refetch."""


class Listener:
    def __init__(self) -> None:
        self._queue: asyncio.Queue[str | None] = asyncio.Queue()
        self._is_interrupted = False

    def deliver(self, event_json: str) -> None:
        if self._queue.qsize() >= MAX_QUEUED_EVENTS:
            self.interrupt()
        else:
            self._queue.put_nowait(event_json)

    def interrupt(self) -> None:
        if not self._is_interrupted:
            self._is_interrupted = True
            self._queue.put_nowait(None)

    async def receive_event(self) -> str:
        event_json = await self._queue.get()
        if event_json is None or self._is_interrupted:
            raise EventsLostError
        return event_json


class LiveHub:
    """Distributes the process's single Redis subscription, opened on demand, to its sockets."""

    def __init__(self) -> None:
        self._listeners: dict[str, set[Listener]] = {}
        self._subscribed = asyncio.Event()
        self._task: asyncio.Task[None] | None = None

    @asynccontextmanager
    async def listen(self, project_id: UUID) -> AsyncIterator[Listener]:
        await self._wait_until_subscribed()
        listener = Listener()
        listeners = self._listeners.setdefault(str(project_id), set())
        listeners.add(listener)
        try:
            yield listener
        finally:
            listeners.remove(listener)
            if not listeners:
                del self._listeners[str(project_id)]

    async def close(self) -> None:
        if self._task is not None:
            self._task.cancel()
            await asyncio.wait([self._task])

    async def _wait_until_subscribed(self) -> None:
        if self._task is None or self._task.done():
            self._task = asyncio.create_task(self._run_subscription())
        try:
            await asyncio.wait_for(self._subscribed.wait(), SUBSCRIBE_TIMEOUT_S)
        except TimeoutError:
            raise EventsLostError from None

    async def _run_subscription(self) -> None:
        # An automatic reconnect would hide the events that were published in between.
        client = Redis.from_url(
            get_settings().redis_url,
            decode_responses=True,
            socket_connect_timeout=REDIS_TIMEOUT_S,
            retry=Retry(NoBackoff(), retries=0),
        )
        try:
            async with client, client.pubsub() as subscription:
                await subscription.subscribe(get_channel_name())
                await self._dispatch_messages(subscription)
        except (RedisError, OSError) as error:
            logger.warning("The live subscription failed: %r", error)
        finally:
            self._subscribed.clear()
            for listeners in self._listeners.values():
                for listener in listeners:
                    listener.interrupt()

    async def _dispatch_messages(self, subscription: PubSub) -> None:
        while True:
            message = await subscription.get_message(timeout=PING_INTERVAL_S)
            if message is None:
                await subscription.ping()
                message = await subscription.get_message(timeout=PING_INTERVAL_S)
            if message is None:
                raise TimeoutError(f"Redis did not answer PING within {PING_INTERVAL_S} s")
            if message["type"] == "subscribe":
                self._subscribed.set()
            elif message["type"] == "message":
                project_id, _, event_json = message["data"].partition(" ")
                for listener in self._listeners.get(project_id, ()):
                    listener.deliver(event_json)
