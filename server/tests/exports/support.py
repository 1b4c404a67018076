"""Request exports over HTTP, and read their files back."""

import csv
from dataclasses import dataclass
from io import BytesIO, StringIO

from fastapi.testclient import TestClient
from openpyxl import load_workbook
from pypdf import PdfReader

from tests.factories import Account
from trenchlog.exports.tasks import run_job
from trenchlog.models import Project


@dataclass
class ExportClient:
    client: TestClient
    project: Project
    account: Account

    def request_job(self, export_format="csv", language="en", **body):
        return self.client.post(
            f"/projects/{self.project.id}/exports",
            json={"format": export_format, **body},
            headers={**self.account.headers, "Accept-Language": language},
        )

    def poll_job(self, job_id):
        path = f"/projects/{self.project.id}/exports/{job_id}"
        return self.client.get(path, headers=self.account.headers)

    def count_welds(self, **parameters):
        path = f"/projects/{self.project.id}/export-count"
        return self.client.get(path, params=parameters, headers=self.account.headers)

    def complete_job(self, export_format="csv", **body):
        """Run the worker's task in this process, and return the finished job."""
        job_id = self.request_job(export_format, **body).json()["id"]
        run_job(job_id)
        return self.poll_job(job_id).json()

    def download_file(self, export_format, **body):
        return self.client.get(self.complete_job(export_format, **body)["url"]).content

    def read_rows(self, export_format="csv", **body):
        text = self.download_file(export_format, **body).decode("utf-8-sig")
        delimiter = body.get("delimiter", ",")
        return list(csv.DictReader(StringIO(text, newline=""), delimiter=delimiter))

    def read_workbook(self, **body):
        return load_workbook(BytesIO(self.download_file("xls", **body)))

    def read_pdf(self, **body):
        return PdfReader(BytesIO(self.download_file("pdf", **body)))

    def read_pdf_text(self, **body):
        return extract_text(*self.read_pdf(**body).pages)


def extract_text(*pages):
    """Return the text of `pages` with every line break as a space."""
    return " ".join(word for page in pages for word in page.extract_text().split())


def get_cells(sheet, row_number=2):
    """Return the cells of a worksheet row by their header."""
    return {header.value: cell for header, cell in zip(sheet[1], sheet[row_number], strict=True)}
