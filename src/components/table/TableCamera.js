import { StyleSheet, View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { useStyles } from '../../hooks/useStyles';

/**
 * The camera feed behind the page. The device's SurfaceCameraView runs while it is
 * mounted, writes each pose (see ink/projection.js) to the shared value `pose`, and
 * calls `onUnavailable` when it cannot run.
 */
export function TableCamera({ table, paneSize }) {
  const { SurfaceCameraView } = useServices();
  const styles = useStyles(createStyles);
  return (
    <View aria-hidden testID="table-camera" style={styles.camera}>
      <SurfaceCameraView
        pose={table.pose}
        paneSize={paneSize}
        onUnavailable={table.reportUnavailable}
      />
      <View style={styles.statusBarShade} />
    </View>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    camera: {
      position: 'absolute',
      inset: 0,
      overflow: 'hidden',
      backgroundColor: colors.cameraBackground,
      pointerEvents: 'none',
    },
    statusBarShade: {
      position: 'absolute',
      top: -1,
      width: '100%',
      height: 1,
      boxShadow: colors.cameraShade,
    },
  });
}
