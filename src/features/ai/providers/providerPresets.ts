import type { RemoteProviderType } from '../../../services/AiClient';

interface ProviderPreset {
  name: string;
  endpoint: string;
}

/** An own server's preset gives the program's default port and path. The user replaces the host. */
export const PROVIDER_PRESETS: Record<RemoteProviderType, ProviderPreset[]> = {
  cloud: [
    { name: 'Anthropic', endpoint: 'https://api.anthropic.com/v1' },
    { name: 'DeepSeek', endpoint: 'https://api.deepseek.com/v1' },
    { name: 'Google Gemini', endpoint: 'https://generativelanguage.googleapis.com/v1beta/openai' },
    { name: 'Groq', endpoint: 'https://api.groq.com/openai/v1' },
    { name: 'Mistral', endpoint: 'https://api.mistral.ai/v1' },
    { name: 'OpenAI', endpoint: 'https://api.openai.com/v1' },
    { name: 'OpenRouter', endpoint: 'https://openrouter.ai/api/v1' },
    { name: 'xAI', endpoint: 'https://api.x.ai/v1' },
  ],
  server: [
    { name: 'llama.cpp', endpoint: 'http://localhost:8080/v1' },
    { name: 'LM Studio', endpoint: 'http://localhost:1234/v1' },
    { name: 'Ollama', endpoint: 'http://localhost:11434/v1' },
    { name: 'vLLM', endpoint: 'http://localhost:8000/v1' },
  ],
};
