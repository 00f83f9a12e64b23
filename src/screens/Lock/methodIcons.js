import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ScanFace from 'lucide-react-native/icons/scan-face';

export const METHOD_ICONS = {
  faceId: ScanFace,
  touchId: FingerprintPattern,
  passcode: LockKeyhole,
  none: LockKeyhole,
};
