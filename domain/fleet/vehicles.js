/** "FL 204 · Blue van" */
export const vehicleName = ({ registration, label }) => [registration, label].filter(Boolean).join(' · ');
