/** A phone's camera decodes by itself. */
export async function prepareDecoder(): Promise<void> {}
