import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../badge';
import { joinFacts } from '../text';
import { spacing } from '../theme';
import { Touchable } from '../touchable';
import { Photo } from './photo';
import { PhotoViewer } from './photo-viewer';

/** The first photo of a labelled group, which opens them all. Covers share the width of a `Row`. */
export function PhotoCover({ label, urls }: { label: string; urls: string[] }): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  const [coverUrl] = urls;
  if (!coverUrl) return null;
  return (
    <>
      <Touchable style={styles.cover} onPress={() => setIsOpen(true)}>
        <Photo url={coverUrl} style={StyleSheet.absoluteFill} />
        <View style={styles.label}>
          <Badge label={joinFacts(label, urls.length > 1 && String(urls.length))} />
        </View>
      </Touchable>
      {isOpen && <PhotoViewer urls={urls} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  cover: { flex: 1, height: 136 },
  label: { position: 'absolute', left: spacing.sm, bottom: spacing.sm },
});
