import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {
  computeViewBox,
  panViewport,
  zoomViewport,
  type Size,
  type Viewport,
} from 'guides/viewport';
import {WiringDiagram, type DiagramProps} from './wiringDiagram';

type Props = DiagramProps & {
  viewport: Viewport;
  onViewportChange(update: (viewport: Viewport) => Viewport): void;
};

/** Zooms by changing the view box. A scaled view would blur, because phones rasterize SVG at its layout size. */
export function ZoomableDiagram({
  viewport,
  onViewportChange,
  ...diagramProps
}: Props) {
  const [frame, setFrame] = useState<Size>({width: 0, height: 0});
  const isMeasured = frame.width > 0 && frame.height > 0;

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({scaleChange, focalX, focalY}) =>
      onViewportChange(current =>
        zoomViewport(current, frame, scaleChange, [focalX, focalY]),
      ),
    );
  const pan = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .onChange(({changeX, changeY}) =>
      onViewportChange(current =>
        panViewport(current, frame, [changeX, changeY]),
      ),
    );

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan)}>
      <View
        testID="diagram-frame"
        collapsable={false}
        style={styles.frame}
        onLayout={event => setFrame(event.nativeEvent.layout)}>
        <WiringDiagram
          {...diagramProps}
          viewBox={isMeasured ? computeViewBox(viewport, frame) : undefined}
          style={StyleSheet.absoluteFill}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({frame: {flex: 1, overflow: 'hidden'}});
