export const discardFile = (uri: string): void => URL.revokeObjectURL(uri);
