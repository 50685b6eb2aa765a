/** Mumbai, the nearest region to Dhaka. The server and its clients must name the same one. */
export const SERVER_REGION = 'asia-south1';
