/** The query keys of the storage domain, after the instance id. */
export type StorageResource = ["viewings"] | ["plexLookups"] | ["requestIndex"];
