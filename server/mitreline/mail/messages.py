"""The text of each mail, in the languages of the app."""

from typing import NamedTuple

from mitreline.schemas import Language
from mitreline.team.schemas import Role


class Message(NamedTuple):
    subject: str
    body: str


_ROLE_NAMES: dict[Language, dict[Role, str]] = {
    "en": {"admin": "Admin", "surveyor": "Surveyor", "workshop": "Workshop"},
    "es": {"admin": "Administrador", "surveyor": "Medidor", "workshop": "Taller"},
    "it": {"admin": "Amministratore", "surveyor": "Rilevatore", "workshop": "Officina"},
}

_INVITE_TEMPLATES: dict[Language, Message] = {
    "en": Message(
        "Join {company} on Mitreline",
        "{company} has invited you to Mitreline. Your role: {role}.\n\n"
        "Open the app, create an account and enter this invite code:\n\n{code}\n\n"
        "The code works once, and expires 7 days after it was created.\n",
    ),
    "es": Message(
        "Únete a {company} en Mitreline",
        "{company} te ha invitado a Mitreline. Tu rol: {role}.\n\n"
        "Abre la app, crea una cuenta y escribe este código de invitación:\n\n{code}\n\n"
        "El código sirve una sola vez y caduca a los 7 días de crearse.\n",
    ),
    "it": Message(
        "Unisciti a {company} su Mitreline",
        "{company} ti ha invitato su Mitreline. Il tuo ruolo: {role}.\n\n"
        "Apri l'app, crea un account e inserisci questo codice di invito:\n\n{code}\n\n"
        "Il codice vale una sola volta e scade 7 giorni dopo la creazione.\n",
    ),
}

_RESET_TEMPLATES: dict[Language, Message] = {
    "en": Message(
        "Your Mitreline password reset code",
        "Enter this code in the app to choose a new password:\n\n{code}\n\n"
        "It expires in 30 minutes. If you did not ask for it, ignore this message: "
        "your password stays the same.\n",
    ),
    "es": Message(
        "Tu código para restablecer la contraseña de Mitreline",
        "Escribe este código en la app para elegir una contraseña nueva:\n\n{code}\n\n"
        "Caduca en 30 minutos. Si no lo has pedido, ignora este mensaje: "
        "tu contraseña no cambia.\n",
    ),
    "it": Message(
        "Il tuo codice per reimpostare la password di Mitreline",
        "Inserisci questo codice nell'app per scegliere una nuova password:\n\n{code}\n\n"
        "Scade tra 30 minuti. Se non l'hai richiesto, ignora questo messaggio: "
        "la tua password non cambia.\n",
    ),
}


def build_invite_message(language: Language, company_name: str, role: Role, code: str) -> Message:
    # A line break in company_name would end the Subject header.
    company = " ".join(company_name.split())
    role_name = _ROLE_NAMES[language][role]
    return _fill_template(_INVITE_TEMPLATES[language], company=company, role=role_name, code=code)


def build_reset_message(language: Language, code: str) -> Message:
    return _fill_template(_RESET_TEMPLATES[language], code=code)


def _fill_template(template: Message, **values: str) -> Message:
    return Message(template.subject.format(**values), template.body.format(**values))
