export const requestPermission = async () => window.Notification?.requestPermission();
