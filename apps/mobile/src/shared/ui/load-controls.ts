import { ActivityIndicator, FlatList, Modal, TextInput } from 'react-native'

/**
 * For an idle moment. Each of these loads when it is first named, and in a browser then adds its
 * styles to the page, which has every screen laid out anew.
 */
export const loadControls = () => [ActivityIndicator, FlatList, Modal, TextInput]
