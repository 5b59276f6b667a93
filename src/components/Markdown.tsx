import { StyleSheet, View } from 'react-native';
import MarkdownDisplay, { MarkdownIt, type RenderFunction } from 'react-native-markdown-display';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { createStylesHook, fonts, spacing, typography } from '@/theme';

// Raw HTML is off by default. Images would load from hosts outside the backend.
const parser = MarkdownIt({ typographer: true }).disable(['image']);

// The library's own headings have no role, so a screen reader could not jump between them.
const renderHeading: RenderFunction = (node, children) => (
  <View key={node.key} accessible role="heading" style={headingStyle}>
    {children}
  </View>
);
const headingStyle = { marginTop: spacing.md };
const rules = { heading1: renderHeading, heading2: renderHeading, heading3: renderHeading };

interface MarkdownProps {
  children: string;
}

export function Markdown({ children }: MarkdownProps) {
  const openUrl = useOpenUrl();

  function openLink(url: string): boolean {
    if (/^https?:\/\//.test(url)) {
      openUrl(url);
    }
    // False stops the library from opening the URL itself.
    return false;
  }

  return (
    <MarkdownDisplay markdownit={parser} rules={rules} style={useStyles()} onLinkPress={openLink}>
      {children}
    </MarkdownDisplay>
  );
}

const useStyles = createStylesHook(colors => {
  const heading = { ...typography.section, color: colors.text };
  const block = { backgroundColor: colors.surfaceMuted, borderColor: colors.border };
  return StyleSheet.create({
    body: { ...typography.body, color: colors.textSecondary, gap: spacing.sm },
    paragraph: { marginTop: 0, marginBottom: 0 },
    textgroup: { flexShrink: 1 },
    heading1: heading,
    heading2: heading,
    heading3: heading,
    strong: { color: colors.text, fontFamily: fonts.semibold, fontWeight: 'normal' },
    em: { fontFamily: fonts.serifItalic, fontSize: 17, fontStyle: 'normal' },
    link: { color: colors.accent },
    hr: { backgroundColor: colors.border },
    blockquote: block,
    code_inline: block,
    code_block: block,
    fence: block,
  });
});
