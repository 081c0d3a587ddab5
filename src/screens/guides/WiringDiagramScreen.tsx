import type {StaticScreenProps} from '@react-navigation/native';
import {useState} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton, ScreenFrame, ScreenHeader} from 'components';
import {createThemedStyles} from 'contexts';
import type {GuideId} from 'domain/cards';
import {GUIDES} from 'guides/catalog';
import {
  FITTED_VIEWPORT,
  MAX_ZOOM,
  MIN_ZOOM,
  multiplyZoom,
} from 'guides/viewport';
import {findWireEnd} from 'guides/wiring/diagramLayout';
import {strings} from 'strings';
import {layout} from 'theme';
import {StepControls} from './diagram/stepControls';
import {ZoomableDiagram} from './diagram/zoomableDiagram';

const BUTTON_ZOOM_FACTOR = 2;
const BOTTOM_PANEL_HEIGHT = 212;

type Props = StaticScreenProps<{guideId: GuideId; stepIndex: number | null}>;

export function WiringDiagramScreen({route}: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {width, height, fontScale} = useWindowDimensions();
  const {title, wiring} = GUIDES[route.params.guideId];
  const [stepIndex, setStepIndex] = useState(route.params.stepIndex);
  const [viewport, setViewport] = useState(FITTED_VIEWPORT);
  const isLandscape = width > height;

  // A zoomed diagram follows the steps, so it can be read without a drag gesture.
  function showStep(nextIndex: number | null) {
    setStepIndex(nextIndex);
    setViewport(({zoom}) =>
      nextIndex === null
        ? FITTED_VIEWPORT
        : {zoom, center: findWireEnd(wiring, nextIndex)},
    );
  }

  function zoomBy(factor: number) {
    setViewport(({zoom, center}) => ({
      zoom: multiplyZoom(zoom, factor),
      center,
    }));
  }

  return (
    <ScreenFrame>
      <ScreenHeader title={title} />
      <View
        style={[
          styles.body,
          isLandscape && styles.row,
          {
            paddingLeft: insets.left,
            paddingRight: insets.right,
            paddingBottom: insets.bottom,
          },
        ]}>
        <ZoomableDiagram
          wiring={wiring}
          stepIndex={stepIndex}
          viewport={viewport}
          onViewportChange={setViewport}
        />
        <ScrollView
          style={
            isLandscape
              ? styles.sidePanel
              : [
                  styles.bottomPanel,
                  {height: BOTTOM_PANEL_HEIGHT * Math.max(fontScale, 1)},
                ]
          }
          contentContainerStyle={styles.panelContent}>
          <View style={styles.zoomButtons}>
            <IconButton
              testID="zoom-out-button"
              icon="magnify-minus-outline"
              label={strings.wiring.zoomOut}
              disabled={viewport.zoom <= MIN_ZOOM}
              onPress={() => zoomBy(1 / BUTTON_ZOOM_FACTOR)}
            />
            <IconButton
              testID="zoom-fit-button"
              icon="fit-to-screen-outline"
              label={strings.wiring.zoomToFit}
              disabled={viewport.zoom <= MIN_ZOOM}
              onPress={() => setViewport(FITTED_VIEWPORT)}
            />
            <IconButton
              testID="zoom-in-button"
              icon="magnify-plus-outline"
              label={strings.wiring.zoomIn}
              disabled={viewport.zoom >= MAX_ZOOM}
              onPress={() => zoomBy(BUTTON_ZOOM_FACTOR)}
            />
          </View>
          <StepControls
            wiring={wiring}
            stepIndex={stepIndex}
            onChange={showStep}
          />
        </ScrollView>
      </View>
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  body: {
    flex: 1,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  row: {flexDirection: 'row'},
  // Fixed sizes keep the diagram still when a step's sentence changes length.
  bottomPanel: {
    flexGrow: 0,
    maxHeight: '45%',
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  sidePanel: {
    flexGrow: 0,
    width: 320,
    maxWidth: '50%',
    borderLeftWidth: 1,
    borderColor: colors.border,
  },
  panelContent: {
    width: '100%',
    maxWidth: 520,
    alignSelf: 'center',
    gap: 8,
    paddingVertical: 8,
    paddingHorizontal: layout.cardPadding,
  },
  zoomButtons: {
    flexDirection: 'row',
    alignSelf: 'center',
    gap: 8,
    borderRadius: layout.minTouchSize / 2,
    backgroundColor: colors.fill,
  },
}));
