"""Accepts every email over SMTP and lists the messages as JSON, newest first."""

import os
from collections import deque
from email import message_from_bytes, policy

import uvicorn
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session
from fastapi import FastAPI
from pydantic import BaseModel

HOST = "127.0.0.1"
MAX_MESSAGE_COUNT = 1000


class Message(BaseModel):
    recipient: str
    text: str


messages: deque[Message] = deque(maxlen=MAX_MESSAGE_COUNT)
app = FastAPI()


class MessageHandler:
    # aiosmtpd finds its hooks by the name of the SMTP command.
    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        email = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        body = email.get_body(preferencelist=("plain",))
        text = body.get_content() if body else ""
        for recipient in envelope.rcpt_tos:
            messages.appendleft(Message(recipient=recipient, text=text))
        return "250 OK"


@app.get("/messages")
def list_messages(recipient: str | None = None) -> list[Message]:
    return [message for message in list(messages) if recipient in (None, message.recipient)]


if __name__ == "__main__":
    Controller(MessageHandler(), hostname=HOST, port=int(os.environ["SMTP_PORT"])).start()
    uvicorn.run(app, host=HOST, port=int(os.environ["MAILBOX_PORT"]), log_level="warning")
