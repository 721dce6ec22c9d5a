def build_contact(**overrides):
    return {"kind": "client", "name": "Sara Al-Dossari", **overrides}


def create_contact(api, **overrides):
    return api.post("/contacts", build_contact(**overrides))


def create_note(api, contact, text="Call back after the summit."):
    return api.post(f"/contacts/{contact['id']}/notes", {"text": text})
