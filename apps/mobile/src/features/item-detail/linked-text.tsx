import { find as findLinks } from 'linkifyjs';
import type { ReactNode } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';

// Notes come from other people, so a link must not open a file or another app's deep link.
const SAFE_URL_PATTERN = /^(https?|mailto):/i;

export function findSafeLinks(text: string): ReturnType<typeof findLinks> {
  return findLinks(text, { defaultProtocol: 'https' }).filter(({ href }) =>
    SAFE_URL_PATTERN.test(href),
  );
}

function openUrl(url: string): void {
  Linking.openURL(url).catch(() => showToast({ message: "Couldn't open that link" }));
}

/** The spans of `text`, with pressable links, for use inside a `Text` of the `label` variant. */
export function LinkedText({ text }: { text: string }): ReactNode {
  const links = findSafeLinks(text);
  return (
    <>
      {links.map(({ start, href, value }, index) => [
        text.slice(links[index - 1]?.end ?? 0, start),
        <Text
          key={start}
          role="link"
          variant="label"
          color="tint"
          onPress={() => openUrl(href)}
          style={styles.link}
        >
          {value}
        </Text>,
      ])}
      {text.slice(links.at(-1)?.end ?? 0)}
    </>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
