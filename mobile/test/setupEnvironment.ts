// Read when the API client is imported. Canned responses answer every request to it.
process.env.EXPO_PUBLIC_API_URL = 'https://kinstay.test';
