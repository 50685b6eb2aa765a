import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { RADIUS } from '@/constants/layout';
import { tint } from '@/constants/palette';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { SelfieTaking } from '@/hooks/use-selfie';

/** The photo just taken, under whatever the phone found wrong with it. Before any photo, advice on taking one. */
export function SelfiePreview({ selfie }: { selfie: SelfieTaking }): ReactNode {
  const { t } = useTranslation();
  const { shot, mayAskOperator } = selfie;
  const fault = shot?.fault ? t(`selfie.faults.${shot.fault}`) : null;
  useAnnouncement(fault);

  return (
    <>
      {fault !== null && <Banner tone="waiting" icon="alert-circle" message={fault} />}
      {fault !== null && mayAskOperator && (
        <Banner tone="info" icon="person" message={t('selfie.operatorHint')} />
      )}
      <View style={[styles.frame, shot && styles.wholePhoto]}>
        {shot ? (
          <Image
            source={{ uri: `data:image/jpeg;base64,${shot.jpegBase64}` }}
            alt={t('selfie.preview')}
            cachePolicy="none"
            contentFit="contain"
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <Icon name="person" tone="accent" size={72} />
        )}
      </View>
      {!shot && (
        <Text tone="muted" centred>
          {t('selfie.advice')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    ...tint('accent'),
    alignSelf: 'center',
    width: '60%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: '50%',
    overflow: 'hidden',
  },
  // A circle would hide the second face in a corner.
  wholePhoto: { aspectRatio: 3 / 4, borderRadius: RADIUS.card },
});
