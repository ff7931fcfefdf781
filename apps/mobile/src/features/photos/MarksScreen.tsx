import { AppText } from '@shared/components/AppText';
import { Button } from '@shared/components/Button';
import { MarkedPhoto } from '@shared/components/drawing/MarkedPhoto';
import { markInk } from '@shared/components/drawing/Shapes';
import { TouchSurface } from '@shared/components/drawing/TouchSurface';
import { Row } from '@shared/components/Layout';
import { ActionBar, Screen } from '@shared/components/Screen';
import { ToolButton } from '@shared/components/ToolButton';
import { showError } from '@shared/hooks/useAction';
import { useMeasured } from '@shared/hooks/useMeasured';
import { useServices } from '@shared/hooks/useServices';
import type { ScreenProps } from '@shared/routes';
import { changeMarks } from '@shared/services/photos';
import { fitInside } from '@termite/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { markFrom, type MarkKind } from './markFrom';
import { styles } from './photoStyles';
import { usePhotos } from './usePhotos';

export function MarksScreen({ route, navigation }: ScreenProps<'Marks'>): ReactNode {
  const { t } = useTranslation();
  const ctx = useServices();
  const { findingId, photoId } = route.params;
  const photo = usePhotos(findingId)?.find(({ id }) => id === photoId);
  const [kind, setKind] = useState<MarkKind>('arrow');
  const [stage, measure] = useMeasured();
  const size = photo?.size;
  const box = stage && size && fitInside(size, stage);

  return (
    <Screen night title={t('marks.title')}>
      <View onLayout={measure} style={styles.stage}>
        {box && (
          <MarkedPhoto photo={photo} style={{ width: box.width, height: box.height }}>
            <TouchSurface
              label={t('marks.surface')}
              size={box}
              preview={{ kind, ink: markInk(size) }}
              onTrail={(trail) =>
                changeMarks(ctx, photoId, (marks) => [...marks, markFrom(kind, trail, size)]).catch(showError)
              }
            />
          </MarkedPhoto>
        )}
      </View>
      <ActionBar>
        <AppText face="caption" quiet centered>
          {t('marks.hint')}
        </AppText>
        <Row>
          <ToolButton
            icon="arrow-top-right"
            label={t('marks.arrow')}
            selected={kind === 'arrow'}
            onPress={() => setKind('arrow')}
          />
          <ToolButton
            icon="circle-outline"
            label={t('marks.circle')}
            selected={kind === 'circle'}
            onPress={() => setKind('circle')}
          />
          <ToolButton
            icon="undo"
            label={t('undo')}
            disabled={!photo?.marks.length}
            onPress={() => changeMarks(ctx, photoId, (marks) => marks.slice(0, -1))}
          />
          <Button main grow label={t('done')} onPress={() => navigation.goBack()} />
        </Row>
      </ActionBar>
    </Screen>
  );
}
