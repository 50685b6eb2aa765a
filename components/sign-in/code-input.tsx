import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';

import { RADIUS, SPACE } from '@/constants/layout';
import { COLOR } from '@/constants/palette';
import { TYPE } from '@/constants/typography';
import { CODE_LENGTH, digitsOfCode } from '@/domain/sign-in-code';

type Props = { value: string; onChange: (code: string) => void };

/** OtpInput drops Bangla digits and cuts a pasted "123 456" short, so typing is cleaned here and handed to it. */
export function CodeInput({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const boxes = useRef<OtpInputRef>(null);
  useEffect(() => boxes.current?.setValue(value), [value]);

  return (
    <OtpInput
      ref={boxes}
      numberOfDigits={CODE_LENGTH}
      hideStick
      focusColor={COLOR.accent}
      theme={theme}
      textProps={{ maxFontSizeMultiplier: TYPE.title.scaleLimit }}
      textInputProps={{
        'aria-label': t('signIn.codeLabel'),
        keyboardAppearance: 'dark',
        maxLength: undefined,
        value,
        onChangeText: (typed) => onChange(digitsOfCode(typed)),
      }}
    />
  );
}

const theme = StyleSheet.create({
  containerStyle: { gap: SPACE.tight },
  pinCodeContainerStyle: {
    flex: 1,
    borderRadius: RADIUS.row,
    borderColor: COLOR.outline,
    backgroundColor: COLOR.raised,
  },
  pinCodeTextStyle: { color: COLOR.text, fontSize: TYPE.title.size, fontWeight: TYPE.title.weight },
});
