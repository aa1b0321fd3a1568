export interface Haptics {
  playFeedback: (kind: 'selection' | 'impact') => void;
}
