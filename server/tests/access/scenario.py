"""A project as one kind of caller sees it. Rows are created when a case first needs them."""

from functools import cached_property

from tests import factories
from trenchlog.projects.models import ProjectStatus, Role

CALLERS = ("manager", "welder", "viewer", "non_member", "anonymous")


class Scenario:
    def __init__(self, caller, status):
        # The owner is a second manager, so the last-manager rule refuses nothing here.
        self.owner = factories.create_account()
        self.project = factories.create_project(self.owner)
        # An anonymous caller has an account too, but sends no credentials.
        self.account = factories.create_account()
        self.is_anonymous = caller == "anonymous"
        if caller == "non_member":
            factories.create_project(self.account)
        else:
            role = Role.MANAGER if self.is_anonymous else Role(caller)
            factories.add_member(self.project, self.account, role)
        if status is ProjectStatus.COMPLETED:
            factories.complete_project(self.project)

    @cached_property
    def other_member(self):
        return factories.create_member(self.project, Role.WELDER)

    @cached_property
    def weld(self):
        """The caller's own weld, which is missing its photos."""
        return factories.create_weld(self.project, self.account)

    @cached_property
    def invite(self):
        return factories.create_invite(self.project)
