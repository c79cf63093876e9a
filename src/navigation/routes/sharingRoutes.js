export const sharingRoutes = [];
