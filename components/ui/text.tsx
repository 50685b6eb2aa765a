import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps, type TextStyle } from 'react-native';

import { TONE, type Tone } from '@/constants/palette';
import { BANGLA_FONT, LINE_HEIGHT, TYPE, type TypeRole } from '@/constants/typography';
import type { Locale } from '@/domain/locale';
import { useLocale } from '@/hooks/use-locale';

type Props = TextProps & {
  type?: TypeRole;
  tone?: Tone;
  centred?: boolean;
  /** For words that are always in one language, such as a language's own name. */
  locale?: Locale;
};

export function fontFor(type: TypeRole, locale: Locale): TextStyle {
  const { size, weight } = TYPE[type];
  return locale === 'bn'
    ? { fontSize: size, fontFamily: BANGLA_FONT[weight] }
    : { fontSize: size, fontWeight: weight };
}

export function Text({
  type = 'body',
  tone = 'plain',
  centred,
  locale,
  style,
  ...props
}: Props): ReactNode {
  const appLocale = useLocale();
  const script = locale ?? appLocale;
  const look: TextStyle = {
    color: TONE[tone],
    lineHeight: Math.round(TYPE[type].size * LINE_HEIGHT[script]),
    textAlign: centred ? 'center' : undefined,
  };

  return (
    <NativeText
      maxFontSizeMultiplier={TYPE[type].scaleLimit}
      style={[fontFor(type, script), look, style]}
      {...props}
    />
  );
}
