// Android and browsers bring the focused input into view by themselves.
export { ScrollView as FormScrollView } from 'react-native';
