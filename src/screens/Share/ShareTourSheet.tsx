export function ShareTourSheet(_props: {
  tourId: string;
  mode: 'qr' | 'file' | null;
  onClose: () => void;
}): null {
  return null;
}
