import { File } from 'expo-file-system'

export const localFile = async (uri: string): Promise<Blob> => new File(uri)
