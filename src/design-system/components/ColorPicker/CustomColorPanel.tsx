import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../Card';
import { TextField } from '../Field/TextField';
import { SPACING } from '../../tokens/dimensions';
import { BLACK } from '../../../graphics/color/contrast';
import type { HexColor } from '../../../types/badge';
import { ColorSlider } from './ColorSlider';
import {
  convertHexToHsv,
  convertHsvToHex,
  HUE_STOPS,
  parseColorCode,
  type HsvColor,
} from './hsvColor';

interface CustomColorPanelProps {
  value: HexColor;
  onChange: (color: HexColor) => void;
}

export function CustomColorPanel({ value, onChange }: CustomColorPanelProps): ReactElement {
  const { t } = useTranslation();
  // Gray and black have no hue, so sliderColor is kept while it converts to value.
  const [sliderColor, setSliderColor] = useState(() => convertHexToHsv(value));
  const hsv = convertHsvToHex(sliderColor) === value ? sliderColor : convertHexToHsv(value);
  const [draft, setDraft] = useState<{ text: string; color: HexColor } | null>(null);
  const [isTyping, setIsTyping] = useState(false);
  const codeText = draft?.color === value ? draft.text : value;
  const hasCodeError = !isTyping && parseColorCode(codeText) === null;

  function changeChannels(changes: Partial<HsvColor>): void {
    setSliderColor({ ...hsv, ...changes });
    onChange(convertHsvToHex({ ...hsv, ...changes }));
  }

  /** At a saturation of 0 the hue has no effect, so the other channels are reset too. */
  function changeHue(hue: number): void {
    changeChannels(hsv.saturation === 0 ? { hue, saturation: 0.8, brightness: 0.8 } : { hue });
  }

  function changeCode(text: string): void {
    const color = parseColorCode(text);
    setDraft({ text, color: color ?? value });
    if (color !== null) {
      onChange(color);
    }
  }

  return (
    <Card isRaised={false} contentStyle={styles.panel}>
      <ColorSlider
        label={t('images.colorPicker.hue')}
        value={hsv.hue}
        trackColors={HUE_STOPS}
        onChange={changeHue}
      />
      <ColorSlider
        label={t('images.colorPicker.saturation')}
        value={hsv.saturation}
        trackColors={[0, 1].map((saturation) => convertHsvToHex({ ...hsv, saturation }))}
        onChange={(saturation) => changeChannels({ saturation })}
      />
      <ColorSlider
        label={t('images.colorPicker.brightness')}
        value={hsv.brightness}
        trackColors={[BLACK, convertHsvToHex({ ...hsv, brightness: 1 })]}
        onChange={(brightness) => changeChannels({ brightness })}
      />
      <TextField
        label={t('images.colorPicker.code')}
        value={codeText}
        onChangeText={changeCode}
        onFocus={() => setIsTyping(true)}
        onBlur={() => setIsTyping(false)}
        error={hasCodeError ? t('images.colorPicker.codeError') : undefined}
        autoCapitalize="characters"
        keyboardType="ascii-capable"
        returnKeyType="done"
        selectTextOnFocus
        style={styles.codeField}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { padding: SPACING.md },
  codeField: { marginTop: SPACING.xs },
});
