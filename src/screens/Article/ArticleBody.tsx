import { Text as NativeText, StyleSheet } from 'react-native';

import { Column, Row, Text } from '@/components/common';
import { useOpenWebPage } from '@/hooks/app/useOpenWebPage';
import { colors, getTint, spacing } from '@/theme';

import { type ArticleBlock, parseArticleBody } from './parseArticleBody';

export function ArticleBody({ body }: { body: string }) {
  return (
    <Column gap="md">
      {parseArticleBody(body).map((block, index) => (
        <Block key={index} {...block} />
      ))}
    </Column>
  );
}

function Block({ type, spans }: ArticleBlock) {
  const content = spans.map(({ text, url }, index) =>
    url ? <Link key={index} label={text} url={url} /> : text,
  );

  if (type === 'heading') {
    return (
      <Text role="heading" variant="heading" style={styles.heading}>
        {content}
      </Text>
    );
  }
  if (type === 'listItem') {
    return (
      <Row gap="md" align="flex-start">
        <Text aria-hidden weight="bold" style={[styles.text, styles.bullet]}>
          •
        </Text>
        <Text grow style={styles.text}>
          {content}
        </Text>
      </Row>
    );
  }
  return <Text style={styles.text}>{content}</Text>;
}

/** It uses the native `Text`, which inherits the font of its block. */
function Link({ label, url }: { label: string; url: string }) {
  const openWebPage = useOpenWebPage();

  return (
    <NativeText role="link" onPress={() => openWebPage(url)} style={styles.link}>
      {label}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  text: { fontSize: 16, lineHeight: 27, color: getTint('textPrimary', 0.88) },
  heading: { marginTop: spacing.md, fontSize: 19, lineHeight: 27 },
  bullet: { color: colors.primary },
  link: { color: colors.primary, textDecorationLine: 'underline' },
});
