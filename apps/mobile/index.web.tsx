// The router's own entry draws in slices of 5 ms, with a spinner first. A browser has the stored
// account at once, so here it is read first and the first screen is drawn in one go.
import '@expo/metro-runtime'
import { registerRootComponent } from 'expo'
import { ExpoRoot } from 'expo-router'
import { ctx } from 'expo-router/_ctx'
import { restoreSession } from '@/entities/session'

void restoreSession().finally(() => registerRootComponent(() => <ExpoRoot context={ctx} />))
