import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useApp } from '@/components/app-context';
import { notifyFailure, type Selection, useOverlays } from '@/components/ui';
import type { Screenshot } from '@/domain/screenshot';
import { isSliced } from '@/services/import/candidate-lists';
import { type Choice, choicesFor } from './choices';
import { ScreenshotThumbnail } from './screenshot-thumbnail';
import { useApplyChoice } from './use-apply-choice';

/** What the menu's title and rows take of the screen. The preview gets the rest. */
const MENU_HEIGHT = 400;
const MIN_PREVIEW_HEIGHT = 120;
const PREVIEW_WIDTH = 220;

function MenuPreview({ shot }: { shot: Screenshot }) {
  const room = Math.max(useWindowDimensions().height - MENU_HEIGHT, MIN_PREVIEW_HEIGHT);
  const whole = shot.width > 0 ? (PREVIEW_WIDTH * shot.height) / shot.width : room;
  return (
    <View
      testID="menu-preview"
      className="self-center overflow-hidden rounded-2xl border border-line">
      <ScreenshotThumbnail shot={shot} width={PREVIEW_WIDTH} height={Math.min(whole, room)} />
    </View>
  );
}

export type CandidateActions = ReturnType<typeof useCandidateActions>;

/** What the user can do in Candidates. The object is stable, so it makes no tile render again. */
export function useCandidateActions({ select, toggle }: Pick<Selection, 'select' | 'toggle'>) {
  const { device, dates, imageOpener, tasks } = useApp();
  const apply = useApplyChoice();
  const navigation = useNavigation();
  const { choose } = useOverlays();

  return useMemo(() => {
    function slice(shot: Screenshot): void {
      imageOpener.prepare(device.photos.uriOf(shot.assetId), shot);
      navigation.navigate('Slicer', { assetId: shot.assetId });
    }

    async function openMenu(shot: Screenshot): Promise<void> {
      device.system.haptic('press');
      const sliceTitle = isSliced(shot, tasks.getState()) ? 'Slice again' : 'Slice';
      const answer = await choose<Choice['value'] | 'slice' | 'select'>({
        title: `${dates.relativeDay(shot.createdAt)}, ${dates.time(shot.createdAt)}`,
        preview: <MenuPreview shot={shot} />,
        items: [
          { value: 'slice', title: sliceTitle, icon: 'cut-outline' },
          { value: 'select', title: 'Select', icon: 'checkmark-circle-outline' },
          ...choicesFor(shot),
        ],
      });
      if (answer === 'slice') slice(shot);
      else if (answer === 'select') select([shot.assetId]);
      else if (answer) apply([shot], answer);
    }

    async function addImage(): Promise<void> {
      try {
        const picked = await device.pickers.pickImage();
        if (picked) navigation.navigate('Slicer', { picked });
      } catch (error) {
        notifyFailure("Couldn't add the image.", error);
      }
    }

    return { slice, toggle, apply, openMenu, addImage };
  }, [apply, choose, dates, device, imageOpener, navigation, select, tasks, toggle]);
}
