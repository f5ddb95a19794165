import { type ReactNode, useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { groupBy } from '../../../engines/sql/catalog/groupBy';
import type { Box, Diagram, Size } from '../Diagram';
import {
  type Camera,
  centerCamera,
  doRectanglesOverlap,
  fitCamera,
  getFitScale,
  getVisibleRegion,
  READABLE_SCALE,
} from './camera';
import { LineLayer } from './LineLayer';
import { TableBox } from './TableBox';
import { useCamera } from './useCamera';
import { ZoomControls } from './ZoomControls';

const OVERSCAN = 0.3;
const MIN_DETAIL_SCALE = 0.45;
/** Below this scale not even the names of an overview can be read. */
const MIN_OVERVIEW_SCALE = 0.25;

interface DiagramCanvasProps {
  diagram: Diagram;
  viewport: Size;
  selectedId: string | null;
  /** The camera moves to the selected table whenever this changes. */
  selectionKey: number;
  onPressBox: (box: Box) => void;
  onLongPressBox: (box: Box) => void;
}

/** Frames the whole diagram while it stays legible. Otherwise it frames the selected table, or the first one. */
function getStartCamera(diagram: Diagram, selectedId: string | null, viewport: Size): Camera {
  const selectedBox = diagram.boxes.find((box) => box.id === selectedId);
  const isLegible = getFitScale(diagram, viewport) >= (selectedBox ? MIN_DETAIL_SCALE : MIN_OVERVIEW_SCALE);
  const target = selectedBox ?? diagram.boxes[0];
  return isLegible || !target ? fitCamera(diagram, viewport) : centerCamera(target, READABLE_SCALE, diagram, viewport);
}

function listParentTitles({ boxes, lines }: Diagram): Map<string, string> {
  const titles = new Map(boxes.map((box) => [box.id, box.title]));
  return new Map(
    Array.from(
      groupBy(lines, (line) => line.child.entityId),
      ([id, childLines]) => [id, [...new Set(childLines.map((line) => titles.get(line.parent.entityId)))].join(', ')],
    ),
  );
}

export function DiagramCanvas({
  diagram,
  viewport,
  selectedId,
  selectionKey,
  onPressBox,
  onLongPressBox,
}: DiagramCanvasProps): ReactNode {
  const { t } = useTranslation('erDiagram');
  // Worklets copy what they capture to the UI thread, so they get the size without the boxes and lines.
  const content = useMemo(() => ({ width: diagram.width, height: diagram.height }), [diagram.width, diagram.height]);
  const parentTitles = useMemo(() => listParentTitles(diagram), [diagram]);
  const startCamera = getStartCamera(diagram, selectedId, viewport);
  const { renderedCamera, gesture, transformStyle, animateTo, zoomBy, hasJustDragged } = useCamera(
    startCamera,
    content,
    viewport,
  );
  const region = getVisibleRegion(renderedCamera, OVERSCAN, content, viewport);

  const isMounted = useRef(false);
  const resetCamera = useEffectEvent(() => animateTo(startCamera));
  useEffect(() => {
    if (isMounted.current) resetCamera();
    isMounted.current = true;
  }, [selectionKey, content, viewport.width]);

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.viewport}>
          <Animated.View style={[styles.content, content, transformStyle]}>
            <LineLayer lines={diagram.lines} selectedId={selectedId} region={region} scale={renderedCamera.scale} />
            {diagram.boxes
              .filter((box) => doRectanglesOverlap(box, region))
              .map((box) => {
                const names = parentTitles.get(box.id);
                return (
                  <TableBox
                    key={box.id}
                    box={box}
                    isSelected={box.id === selectedId}
                    hasDetail={renderedCamera.scale >= MIN_DETAIL_SCALE}
                    description={names && t('references', { names })}
                    onPress={() => {
                      if (!hasJustDragged()) onPressBox(box);
                    }}
                    onLongPress={() => onLongPressBox(box)}
                  />
                );
              })}
          </Animated.View>
        </View>
      </GestureDetector>
      <ZoomControls onZoom={zoomBy} onFit={() => animateTo(fitCamera(content, viewport))} />
    </>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { position: 'absolute', transformOrigin: 'left top' },
});
