from typing import Literal

from pydantic import (
    BaseModel,
    ConfigDict,
    ValidationError,
    ValidatorFunctionWrapHandler,
    field_validator,
)
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticUseDefault

Platform = Literal["ios", "android", "web"]


class CamelModel(BaseModel):
    """A model whose JSON keys are camelCase."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class LenientModel(CamelModel):
    """A third party's JSON, in which a malformed field takes its default value."""

    @field_validator("*", mode="wrap")
    @classmethod
    def use_default_on_error(cls, value: object, validate: ValidatorFunctionWrapHandler) -> object:
        try:
            return validate(value)
        except ValidationError as error:
            raise PydanticUseDefault from error
