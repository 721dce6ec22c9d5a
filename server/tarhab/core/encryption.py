"""Encryption at rest for provider credentials and private keys."""

import base64
import hashlib

from cryptography.fernet import Fernet

from tarhab.config import get_settings


def encrypt_secret(plaintext: str) -> str:
    return _create_cipher().encrypt(plaintext.encode()).decode()


def decrypt_secret(ciphertext: str) -> str:
    return _create_cipher().decrypt(ciphertext).decode()


def _create_cipher() -> Fernet:
    key = hashlib.sha256(get_settings().encryption_key.encode()).digest()
    return Fernet(base64.urlsafe_b64encode(key))
