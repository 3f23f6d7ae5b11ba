export const BYTE_UNIT_SYSTEMS = ["decimal", "binary"] as const;

/** `decimal` counts 1,000 bytes to the kB, and `binary` 1,024 to the KiB. */
export type ByteUnitSystem = (typeof BYTE_UNIT_SYSTEMS)[number];
