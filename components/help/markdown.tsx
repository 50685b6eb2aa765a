import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Renderer, useMarkdown } from 'react-native-marked';

import { Column, Row } from '@/components/ui/boxes';
import { Text } from '@/components/ui/text';

import { Ladder } from './ladder';

/** Draws with the app's own Text, which knows the Bangla font and the limits on text scaling. */
class HelpRenderer extends Renderer {
  paragraph(children: ReactNode[]): ReactNode {
    return <Column key={this.getKey()}>{children}</Column>;
  }

  text(children: string | ReactNode[]): ReactNode {
    return <Text key={this.getKey()}>{children}</Text>;
  }

  strong(children: string | ReactNode[]): ReactNode {
    return (
      <Text key={this.getKey()} type="strong">
        {children}
      </Text>
    );
  }

  list(isNumbered: boolean, items: ReactNode[]): ReactNode {
    if (isNumbered) return <Ladder key={this.getKey()} steps={items} />;
    return (
      <Column key={this.getKey()} role="list">
        {items.map((item, index) => (
          <Row key={index} role="listitem" style={styles.bullet}>
            <Text tone="accent" aria-hidden>
              •
            </Text>
            <Column fills>{item}</Column>
          </Row>
        ))}
      </Column>
    );
  }
}

export function Markdown({ children }: { children: string }): ReactNode {
  const [renderer] = useState(() => new HelpRenderer());
  return <Column gap="wide">{useMarkdown(children, { renderer, colorScheme: 'dark' })}</Column>;
}

const styles = StyleSheet.create({
  bullet: { alignItems: 'flex-start' },
});
