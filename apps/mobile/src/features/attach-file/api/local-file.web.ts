export const localFile = async (uri: string): Promise<Blob> => (await fetch(uri)).blob()
