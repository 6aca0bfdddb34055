// The widget library calls these components as plain functions, so they can't use hooks.
'use no memo';

import {
  FlexWidget,
  ImageWidget,
  TextWidget,
  type HexColor,
  type ImageWidgetSource,
} from 'react-native-android-widget';
import palettes from '@/config/palette.json';
import type { Size } from '@/domain/geometry';
import type { WidgetSnapshot } from '@/domain/widget-snapshot';
import type { ColorName } from '@/styles/theme';

const PADDING = 14;
/** The heading, two lines of title and the gaps around the picture. */
const TEXT_HEIGHT = 72;
const MIN_PICTURE_SIDE = 16;

export interface Picture extends Size {
  source: ImageWidgetSource;
}

interface TaskCardProps {
  snapshot: WidgetSnapshot | null;
  picture: Picture | null;
  /** In dp, like every length here. */
  size: Size;
  scheme: keyof typeof palettes;
}

/** The library stretches an image to the size that it is given, so that size must keep the aspect. */
function fitted(picture: Size, card: Size): Size | null {
  const width = card.width - 2 * PADDING;
  const height = card.height - 2 * PADDING - TEXT_HEIGHT;
  if (Math.min(width, height) < MIN_PICTURE_SIDE) return null;
  const scale = Math.min(width / picture.width, height / picture.height);
  return {
    width: Math.max(Math.round(picture.width * scale), 1),
    height: Math.max(Math.round(picture.height * scale), 1),
  };
}

export function TaskCard({ snapshot, picture, size, scheme }: TaskCardProps) {
  const color = (name: ColorName) => palettes[scheme][name] as HexColor;
  const taskId = snapshot?.taskId;
  const heading = taskId ? 'Next up' : 'Tearoff';
  // Without a snapshot there may well be tasks, so it doesn't say "All clear".
  const title = snapshot?.title ?? 'Open to see your next task';
  const pictureSize = picture && fitted(picture, size);

  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{
        uri: taskId ? `tearoff://task/${encodeURIComponent(taskId)}` : 'tearoff://tasks',
      }}
      accessibilityLabel={`${heading}: ${title}`}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding: PADDING,
        borderRadius: 20,
        backgroundColor: color('card'),
      }}>
      <TextWidget
        text={heading}
        maxLines={1}
        style={{ fontSize: 12, fontWeight: '600', color: color('accent-ink') }}
      />
      <FlexWidget style={{ flex: 1, width: 'match_parent', justifyContent: 'center' }}>
        {picture && pictureSize && (
          <ImageWidget
            image={picture.source}
            imageWidth={pictureSize.width}
            imageHeight={pictureSize.height}
            radius={8}
          />
        )}
      </FlexWidget>
      <TextWidget
        text={title}
        maxLines={2}
        truncate="END"
        style={{ fontSize: snapshot && !taskId ? 22 : 15, fontWeight: '600', color: color('ink') }}
      />
    </FlexWidget>
  );
}
