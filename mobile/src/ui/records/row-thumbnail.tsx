import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile, type IconComponent } from '../icon';
import { Photo } from '../photos/photo';

const SIZE = 56;

/** The leading picture of a list row: the record's photo, or else `icon`. */
export function RowThumbnail({ photoUrl, icon }: { photoUrl: string | undefined; icon: IconComponent }): ReactElement {
  return (
    <View style={styles.frame}>
      {photoUrl ? <Photo url={photoUrl} style={styles.photo} /> : <IconTile icon={icon} size={SIZE} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'flex-start' },
  photo: { width: SIZE, height: SIZE },
});
