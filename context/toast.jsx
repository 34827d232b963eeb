import { createContext, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Toast } from '@/components/ui/Toast';

const PLAIN_MS = 3500;
const WITH_ACTION_MS = 8000;

const ToastContext = createContext(null);

/** Gives `toast({text, action?: {title, onPress}})`, which also takes `(showing) => toast`. */
export const useToast = () => useContext(ToastContext);

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(setToast, toast.action ? WITH_ACTION_MS : PLAIN_MS, null);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      <Toast toast={toast} onClose={() => setToast(null)} />
    </ToastContext>
  );
}
