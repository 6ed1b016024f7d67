import { Platform } from 'react-native';

// iOS has no tab trait, so VoiceOver would read a tab as plain text.
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
