from base64 import b64encode
from datetime import UTC, datetime, timedelta

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

LEAF_OID = "1.2.840.113635.100.6.11.1"
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"


def generate_ec_key():
    return ec.generate_private_key(ec.SECP256R1())


def encode_private_key(key):
    return key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()


def get_epoch_milliseconds(value):
    return int(value.timestamp() * 1000)


def issue_certificate(name, issuer=None, *, is_authority=True, oid=None):
    """Return a certificate and its key. `issuer` is such a pair, or None to self-sign."""
    key = generate_ec_key()
    subject = x509.Name.from_rfc4514_string(f"CN={name}")
    issuer_name, issuer_key = (issuer[0].subject, issuer[1]) if issuer else (subject, key)
    now, lifetime = datetime.now(UTC), timedelta(days=30)
    builder = (
        x509.CertificateBuilder()
        .subject_name(subject)
        .issuer_name(issuer_name)
        .public_key(key.public_key())
        .serial_number(1)
        .not_valid_before(now - lifetime)
        .not_valid_after(now + lifetime)
        .add_extension(x509.BasicConstraints(is_authority, None), critical=True)
    )
    if oid:
        extension = x509.UnrecognizedExtension(x509.ObjectIdentifier(oid), b"\x05\x00")
        builder = builder.add_extension(extension, critical=False)
    return builder.sign(issuer_key, hashes.SHA256()), key


APPLE_API_KEY = generate_ec_key()
GOOGLE_KEY = rsa.generate_private_key(65537, 2048)
APPLE_ROOT = issue_certificate("Root")
APPLE_ROOT_PEM = APPLE_ROOT[0].public_bytes(Encoding.PEM).decode()


class AppleSigner:
    def __init__(
        self,
        root=APPLE_ROOT,
        intermediate_oid=INTERMEDIATE_OID,
        leaf_oid=LEAF_OID,
        is_intermediate_authority=True,
    ):
        intermediate = issue_certificate(
            "Intermediate", root, is_authority=is_intermediate_authority, oid=intermediate_oid
        )
        leaf = issue_certificate("Leaf", intermediate, is_authority=False, oid=leaf_oid)
        self.key = leaf[1]
        self.chain = [
            b64encode(certificate.public_bytes(Encoding.DER)).decode()
            for certificate, _key in (leaf, intermediate, root)
        ]

    def sign_payload(self, payload):
        claims = {"signedDate": get_epoch_milliseconds(datetime.now(UTC)), **payload}
        return jwt.encode(claims, jwt.Key.load(self.key, "ES256"), headers={"x5c": self.chain})
