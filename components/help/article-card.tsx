import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { RADIUS, SPACE } from '@/constants/layout';
import { COLOR, tint } from '@/constants/palette';
import type { HelpArticle } from '@/domain/help';

import { Markdown } from './markdown';

/** Each card opens by itself: closing another above it would move the page under the reader's thumb. */
export function ArticleCard({ article }: { article: HelpArticle }): ReactNode {
  const [isOpen, setOpen] = useState(false);

  return (
    <View style={[styles.card, isOpen && styles.open]}>
      <Tappable
        aria-label={article.title}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        style={styles.question}
      >
        <Text type="strong" tone={isOpen ? 'accent' : 'plain'} style={styles.title}>
          {article.title}
        </Text>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} tone="muted" size={18} />
      </Tappable>
      {isOpen && (
        <View style={styles.answer}>
          <Markdown>{article.bodyMarkdown}</Markdown>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: RADIUS.row,
    borderWidth: 1,
    borderColor: COLOR.outline,
    backgroundColor: COLOR.card,
  },
  open: { borderColor: tint('accent').borderColor },
  question: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.gap,
    padding: SPACE.gutter,
  },
  title: { flex: 1 },
  answer: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.gutter },
});
