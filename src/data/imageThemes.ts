/** The theme that takes its colors from the squad's badge. */
export const SQUAD_THEME_ID = 'squad';

/** Each id is also the name of its primary color. */
export const IMAGE_THEMES = [
  { id: 'red', primary: '#B5202C', secondary: '#FFD12E' },
  { id: 'yellow', primary: '#FFD12E', secondary: '#1B2A6B' },
  { id: 'navy', primary: '#1B2A6B', secondary: '#FFD12E' },
  { id: 'green', primary: '#0A6B36', secondary: '#F4F06A' },
  { id: 'skyBlue', primary: '#6CB4E8', secondary: '#14245C' },
  { id: 'black', primary: '#16150F', secondary: '#E8BE55' },
  { id: 'white', primary: '#FFFFFF', secondary: '#B5202C' },
  { id: 'claret', primary: '#6E1637', secondary: '#9AD3F5' },
  { id: 'orange', primary: '#FF8A24', secondary: '#16150F' },
  { id: 'blue', primary: '#1449C4', secondary: '#FFFFFF' },
  { id: 'purple', primary: '#4F2590', secondary: '#5CF2B4' },
  { id: 'pink', primary: '#F7A8C8', secondary: '#16150F' },
  { id: 'teal', primary: '#086470', secondary: '#FFE0A3' },
  { id: 'gold', primary: '#D9B45B', secondary: '#4A1020' },
] as const;
