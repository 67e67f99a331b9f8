export const OSRM_URL = 'https://project-osrm.org';
export const OPENSTREETMAP_COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';
