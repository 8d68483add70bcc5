import hashlib
import secrets

TOKEN_BYTE_COUNT = 32


def generate_token() -> str:
    return secrets.token_urlsafe(TOKEN_BYTE_COUNT)


def hash_token(token: str) -> bytes:
    """A token has 256 random bits, so a fast, unsalted hash cannot be reversed."""
    return hashlib.sha256(token.encode()).digest()
