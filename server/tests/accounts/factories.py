import re


def request_code(anonymous, mailbox, email):
    anonymous.post("/auth/email-code", {"email": email})
    return re.search(r"\d{6}", mailbox.list_mails(email)[0].subject)[0]
