export const recordingRoutes = [];
