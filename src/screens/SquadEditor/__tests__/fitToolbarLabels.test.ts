import { MIN_TOUCH_SIZE } from '../../../design-system';
import { fitToolbarLabels } from '../fitToolbarLabels';

const TOOLBAR_WIDTH = 312;
const LABELS = {
  English: ['Formation', 'Pitch style', 'Auto-fill', 'Foreign rule', 'Badge', 'Share'],
  German: ['Formation', 'Spielfeld', 'Automatisch füllen', 'Ausländerregel', 'Wappen', 'Teilen'],
  Russian: ['Схема', 'Стиль поля', 'Автозаполнение', 'Лимит легионеров', 'Эмблема', 'Поделиться'],
};

it('keeps the English labels on one line at 320 pt', () => {
  const { items } = fitToolbarLabels(LABELS.English, TOOLBAR_WIDTH, 11);

  expect(items.map(({ lines }) => lines)).toEqual(LABELS.English.map((label) => [label]));
});

it.each(Object.entries(LABELS))(
  'fits six %s touch targets at 320 pt and 120%% text',
  (_, labels) => {
    const widths = fitToolbarLabels(labels, TOOLBAR_WIDTH, 13.2).items.map(({ width }) => width);

    expect(widths.reduce((sum, width) => sum + width)).toBeLessThanOrEqual(TOOLBAR_WIDTH);
    expect(Math.min(...widths)).toBeGreaterThanOrEqual(MIN_TOUCH_SIZE);
  },
);
