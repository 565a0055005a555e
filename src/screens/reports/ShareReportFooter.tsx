import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Share2 from 'lucide-react-native/icons/share-2';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { PillButton, ScreenFooter, StatusMessage } from '../../components';
import type { ReportRequest } from '../../services/reports/report-data-service';
import { SPACING } from '../../themes';
import { useReportSharing } from './useReportSharing';

interface ShareReportFooterProps {
  request: ReportRequest;
  isDisabled: boolean;
}

export default function ShareReportFooter({
  request,
  isDisabled,
}: ShareReportFooterProps): JSX.Element {
  const { isSharing, errorMessage, shareReport } = useReportSharing();
  return (
    <ScreenFooter>
      <View style={styles.column}>
        {errorMessage !== null && !isDisabled && (
          <StatusMessage
            icon={CircleAlert}
            tone="danger"
            message={errorMessage}
          />
        )}
        <PillButton
          icon={Share2}
          label={isSharing ? 'Preparing PDF…' : 'Share PDF'}
          isDisabled={isDisabled}
          isBusy={isSharing}
          onPress={() => shareReport(request)}
        />
      </View>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.md },
});
