import { router } from 'expo-router';

export const openSymbol = (id: string): void => router.push(`/symbol/${id}`);
export const openPractice = (exampleId: string): void => router.push(`/practice/${exampleId}`);
