import { render, screen } from '@testing-library/react-native';

import {
  DirectionView,
  HostComponentsContext,
  Text,
  ThemeProvider,
} from '../../../src/design-system';
import { HOST_COMPONENTS } from '../hostComponents';

function renderAtDoubleScale(element) {
  render(
    <HostComponentsContext value={HOST_COMPONENTS}>
      <ThemeProvider colorScheme="light" language="en" textScale={2}>
        {element}
      </ThemeProvider>
    </HostComponentsContext>,
  );
  return screen.getByTestId('subject');
}

it('follows the system text scale', () => {
  expect(renderAtDoubleScale(<Text testID="subject" />)).toHaveStyle({ fontSize: 32 });
});

it('stops scaling at maxScale', () => {
  const text = renderAtDoubleScale(<Text testID="subject" maxScale={1.25} />);

  expect(text).toHaveStyle({ fontSize: 20 });
});

it('passes the layout direction as the dir attribute', () => {
  const view = renderAtDoubleScale(<DirectionView testID="subject" direction="rtl" />);

  expect(view).toHaveProp('dir', 'rtl');
});
