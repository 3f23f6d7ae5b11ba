"""Verifies data that the App Store signed: transactions, renewal info and notifications."""

from base64 import b64decode
from datetime import datetime
from typing import TypeVar

import jwt
from cryptography import x509
from cryptography.exceptions import InvalidSignature, UnsupportedAlgorithm
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey
from pydantic import AwareDatetime

from cuestack.billing.purchases import InvalidReceiptError
from cuestack.schemas import CamelModel

RECEIPT_SIGNING_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_AUTHORITY_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")
VERIFICATION_ERRORS = (
    jwt.PyJWTError,
    x509.ExtensionNotFound,
    x509.InvalidVersion,
    InvalidSignature,
    UnsupportedAlgorithm,
    KeyError,
    TypeError,
    ValueError,
)


class SignedData(CamelModel):
    signed_date: AwareDatetime


Payload = TypeVar("Payload", bound=SignedData)


def verify_signed_data(jws: str, root: x509.Certificate, model: type[Payload]) -> Payload:
    """Return the payload of `jws` if its certificate chain leads to `root`."""
    try:
        # The third certificate of `x5c` is ignored, because only `root` is trusted.
        encoded_leaf, encoded_intermediate, _root = jwt.get_unverified_header(jws)["x5c"]
        leaf = x509.load_der_x509_certificate(b64decode(encoded_leaf))
        intermediate = x509.load_der_x509_certificate(b64decode(encoded_intermediate))

        public_key = leaf.public_key()
        if not isinstance(public_key, EllipticCurvePublicKey):
            raise ValueError("The leaf certificate has no elliptic-curve key")
        payload = model.model_validate(jwt.decode(jws, jwt.Key.load(public_key, "ES256")))
        verify_chain(leaf, intermediate, root, payload.signed_date)
    except VERIFICATION_ERRORS as error:
        raise InvalidReceiptError("The data does not carry a valid App Store signature.") from error
    return payload


def verify_chain(
    leaf: x509.Certificate,
    intermediate: x509.Certificate,
    root: x509.Certificate,
    signed_at: datetime,
) -> None:
    leaf.verify_directly_issued_by(intermediate)
    intermediate.verify_directly_issued_by(root)
    # Apple's root also issues developers' certificates; only the store's have these extensions.
    leaf.extensions.get_extension_for_oid(RECEIPT_SIGNING_OID)
    intermediate.extensions.get_extension_for_oid(INTERMEDIATE_AUTHORITY_OID)
    if not intermediate.extensions.get_extension_for_class(x509.BasicConstraints).value.ca:
        raise ValueError("The intermediate certificate is not a certificate authority")
    for certificate in (leaf, intermediate, root):
        if not certificate.not_valid_before_utc <= signed_at <= certificate.not_valid_after_utc:
            raise ValueError("A certificate was not valid at signedDate")
