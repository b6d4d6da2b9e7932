// Written by `npm run contract`.
export interface paths {
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            ok: boolean;
                            failing: ("database" | "storage" | "mail" | "push" | "gateway")[];
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/signup": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        displayName?: string;
                        defaultCurrency?: string;
                        timeZone?: string;
                        email: string;
                        password: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                201: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Session"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/login": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        email: string;
                        password: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Session"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        displayName?: string;
                        defaultCurrency?: string;
                        timeZone?: string;
                        email: string;
                        code?: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Session"] | {
                            mailed: boolean;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/logout": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["User"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        displayName?: string;
                        defaultCurrency?: string;
                        timeZone?: string;
                        /** @enum {string} */
                        mode?: "personal" | "provider";
                        reminderHour?: number;
                        pushToken?: string | null;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["User"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        trace?: never;
    };
    "/me/password": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        password: string;
                        currentPassword?: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["User"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/provider": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Provider"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        put: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        businessName: string;
                        payoutCurrency: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Provider"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/provider/dashboard": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Dashboard"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/provider/settlements": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: {
            parameters: {
                query?: {
                    limit?: number;
                    cursor?: string;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            items: components["schemas"]["Settlement"][];
                            nextCursor: string | null;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/customers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: {
            parameters: {
                query?: {
                    limit?: number;
                    cursor?: string;
                    state?: "trialing" | "active" | "past_due" | "cancelled" | "failed";
                    search?: string;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            items: components["schemas"]["CustomerSubscription"][];
                            nextCursor: string | null;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/customers/{subscriptionId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    subscriptionId: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            id: string;
                            planId: string;
                            planName: string;
                            businessName: string;
                            payerUserId: string | null;
                            payerEmail: string;
                            payerName: string;
                            amountMinor: number;
                            currency: string;
                            /** @enum {string} */
                            interval: "weekly" | "monthly" | "quarterly" | "yearly";
                            /** @enum {string} */
                            state: "trialing" | "active" | "past_due" | "cancelled" | "failed";
                            nextChargeAt: string | null;
                            retryCount: number;
                            accessUntil: string | null;
                            cardAuthRef: string;
                            externalSubCode: string;
                            failureReason: ("card_declined" | "insufficient_funds" | "expired_card" | "voided") | null;
                            chargePending: boolean;
                            retryNowFrom: string | null;
                            retryReminderDate: string | null;
                            /** @enum {string} */
                            opening: "charge" | "trial" | "carry_over";
                            anchorDate: string;
                            paidPeriods: number;
                            /** Format: date-time */
                            createdAt: string;
                            endedAt: string | null;
                            attempts: components["schemas"]["ChargeAttempt"][];
                            paidElsewhere: {
                                /** Format: date-time */
                                markedAt: string;
                                amountMinor: number;
                                periodDate: string;
                            }[];
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/plans": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: {
            parameters: {
                query?: {
                    limit?: number;
                    cursor?: string;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            items: components["schemas"]["Plan"][];
                            nextCursor: string | null;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        put?: never;
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        name: string;
                        amountMinor: number;
                        currency?: string;
                        /** @enum {string} */
                        interval: "weekly" | "monthly" | "quarterly" | "yearly";
                        /** @default 0 */
                        trialDays?: number;
                        /** @default null */
                        description?: string | null;
                        /** Format: uuid */
                        id?: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                201: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Plan"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/plans/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Plan"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        name?: string;
                        amountMinor?: number;
                        currency?: string;
                        /** @enum {string} */
                        interval?: "weekly" | "monthly" | "quarterly" | "yearly";
                        trialDays?: number;
                        description?: string | null;
                        archived?: boolean;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Plan"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        trace?: never;
    };
    "/plans/{id}/offer": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["PlanOffer"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/checkouts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        /** Format: uuid */
                        planId?: string;
                        /** Format: uuid */
                        subscriptionId?: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                201: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            id: string;
                            /** @enum {string} */
                            state: "open" | "completed" | "expired";
                            subscriptionId: string | null;
                            /** Format: date-time */
                            expiresAt: string;
                            url: string;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/checkouts/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            id: string;
                            /** @enum {string} */
                            state: "open" | "completed" | "expired";
                            subscriptionId: string | null;
                            /** Format: date-time */
                            expiresAt: string;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/subscriptions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: {
            parameters: {
                query?: {
                    limit?: number;
                    cursor?: string;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            items: components["schemas"]["CustomerSubscription"][];
                            nextCursor: string | null;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/subscriptions/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            id: string;
                            planId: string;
                            planName: string;
                            businessName: string;
                            payerUserId: string | null;
                            payerEmail: string;
                            payerName: string;
                            amountMinor: number;
                            currency: string;
                            /** @enum {string} */
                            interval: "weekly" | "monthly" | "quarterly" | "yearly";
                            /** @enum {string} */
                            state: "trialing" | "active" | "past_due" | "cancelled" | "failed";
                            nextChargeAt: string | null;
                            retryCount: number;
                            accessUntil: string | null;
                            cardAuthRef: string;
                            externalSubCode: string;
                            failureReason: ("card_declined" | "insufficient_funds" | "expired_card" | "voided") | null;
                            chargePending: boolean;
                            retryNowFrom: string | null;
                            retryReminderDate: string | null;
                            /** @enum {string} */
                            opening: "charge" | "trial" | "carry_over";
                            anchorDate: string;
                            paidPeriods: number;
                            /** Format: date-time */
                            createdAt: string;
                            endedAt: string | null;
                            attempts: components["schemas"]["ChargeAttempt"][];
                            paidElsewhere: {
                                /** Format: date-time */
                                markedAt: string;
                                amountMinor: number;
                                periodDate: string;
                            }[];
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/subscriptions/{id}/cancel": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["CustomerSubscription"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/subscriptions/{id}/retry": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            id: string;
                            planId: string;
                            planName: string;
                            businessName: string;
                            payerUserId: string | null;
                            payerEmail: string;
                            payerName: string;
                            amountMinor: number;
                            currency: string;
                            /** @enum {string} */
                            interval: "weekly" | "monthly" | "quarterly" | "yearly";
                            /** @enum {string} */
                            state: "trialing" | "active" | "past_due" | "cancelled" | "failed";
                            nextChargeAt: string | null;
                            retryCount: number;
                            accessUntil: string | null;
                            cardAuthRef: string;
                            externalSubCode: string;
                            failureReason: ("card_declined" | "insufficient_funds" | "expired_card" | "voided") | null;
                            chargePending: boolean;
                            retryNowFrom: string | null;
                            retryReminderDate: string | null;
                            /** @enum {string} */
                            opening: "charge" | "trial" | "carry_over";
                            anchorDate: string;
                            paidPeriods: number;
                            /** Format: date-time */
                            createdAt: string;
                            endedAt: string | null;
                            attempts: components["schemas"]["ChargeAttempt"][];
                            paidElsewhere: {
                                /** Format: date-time */
                                markedAt: string;
                                amountMinor: number;
                                periodDate: string;
                            }[];
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/subscriptions/{id}/paid-elsewhere": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["CustomerSubscription"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/splits": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: {
            parameters: {
                query?: {
                    limit?: number;
                    cursor?: string;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            items: components["schemas"]["Split"][];
                            nextCursor: string | null;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        put?: never;
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        /** Format: uuid */
                        expenseId: string;
                        /** @enum {string} */
                        method: "equal" | "percent" | "fixed";
                        members: {
                            email: string;
                            percent?: number | null;
                            shareMinor?: number | null;
                        }[];
                        includeRunningPeriod?: boolean;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                201: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Split"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/splits/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Split"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        put: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        /** Format: uuid */
                        expenseId?: string;
                        /** @enum {string} */
                        method: "equal" | "percent" | "fixed";
                        members: {
                            email: string;
                            percent?: number | null;
                            shareMinor?: number | null;
                        }[];
                        includeRunningPeriod?: boolean;
                        version?: number;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Split"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        post?: never;
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/splits/{id}/resend": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        email: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Split"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/splits/{id}/withdraw": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        email: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Split"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/splits/{id}/remove": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        email: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Split"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/splits/{id}/nudge": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        email: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Split"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/splits/{id}/invitation": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        token?: string;
                    } | null;
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Invitation"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/splits/{id}/accept": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        token?: string;
                    } | null;
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Split"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/splits/{id}/decline": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        token?: string;
                    } | null;
                };
            };
            responses: {
                /** @description Default Response */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/splits/{id}/leave": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/splits/{id}/payments": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: {
            parameters: {
                query?: {
                    limit?: number;
                    cursor?: string;
                };
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            items: components["schemas"]["SharePayment"][];
                            nextCursor: string | null;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/splits/{id}/payments/{dueDate}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                    dueDate: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        paid: boolean;
                        email?: string;
                        waived?: boolean;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["SharePayment"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/splits/{id}/settle": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        email?: string;
                        currency: string;
                        amountMinor: number;
                        waived?: boolean;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Split"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/attachments": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: {
            parameters: {
                query: {
                    expenseId: string;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            items: components["schemas"]["Attachment"][];
                            nextCursor: string | null;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        put?: never;
        post: {
            parameters: {
                query: {
                    expenseId: string;
                    id?: string;
                    name?: string;
                    kind?: "photo" | "file";
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "multipart/form-data": {
                        /** Format: binary */
                        file: string;
                    } | null;
                };
            };
            responses: {
                /** @description Default Response */
                201: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Attachment"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/attachments/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Attachment"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/attachments/{id}/file": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/expenses": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: {
            parameters: {
                query?: {
                    limit?: number;
                    cursor?: string;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            items: components["schemas"]["Expense"][];
                            nextCursor: string | null;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        put?: never;
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        name: string;
                        amountMinor: number;
                        currency: string;
                        /** @enum {string} */
                        cycle: "weekly" | "monthly" | "quarterly" | "yearly" | "custom";
                        /** @default null */
                        customDays?: number | null;
                        /** Format: date */
                        startDate: string;
                        /** @default null */
                        trialEndDate?: string | null;
                        /**
                         * @default other
                         * @enum {string}
                         */
                        category?: "media" | "software" | "housing" | "utilities" | "insurance" | "telecom" | "fitness" | "other";
                        /** @default 3 */
                        reminderLeadDays?: number;
                        /**
                         * @default active
                         * @enum {string}
                         */
                        status?: "active" | "trial" | "paused" | "cancelled";
                        /** @default false */
                        autoPay?: boolean;
                        /** @default null */
                        note?: string | null;
                        /** Format: uuid */
                        id?: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                201: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            name: string;
                            amountMinor: number;
                            currency: string;
                            /** @enum {string} */
                            cycle: "weekly" | "monthly" | "quarterly" | "yearly" | "custom";
                            customDays: number | null;
                            /** Format: date */
                            startDate: string;
                            trialEndDate: string | null;
                            /** @enum {string} */
                            category: "media" | "software" | "housing" | "utilities" | "insurance" | "telecom" | "fitness" | "other";
                            reminderLeadDays: number;
                            /** @enum {string} */
                            status: "active" | "trial" | "paused" | "cancelled";
                            autoPay: boolean;
                            note: string | null;
                            id: string;
                            ownerId: string;
                            nextDueDate: string | null;
                            attachmentIds: string[];
                            upcoming: string[];
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/expenses/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            name: string;
                            amountMinor: number;
                            currency: string;
                            /** @enum {string} */
                            cycle: "weekly" | "monthly" | "quarterly" | "yearly" | "custom";
                            customDays: number | null;
                            /** Format: date */
                            startDate: string;
                            trialEndDate: string | null;
                            /** @enum {string} */
                            category: "media" | "software" | "housing" | "utilities" | "insurance" | "telecom" | "fitness" | "other";
                            reminderLeadDays: number;
                            /** @enum {string} */
                            status: "active" | "trial" | "paused" | "cancelled";
                            autoPay: boolean;
                            note: string | null;
                            id: string;
                            ownerId: string;
                            nextDueDate: string | null;
                            attachmentIds: string[];
                            upcoming: string[];
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        options?: never;
        head?: never;
        patch: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        name?: string;
                        amountMinor?: number;
                        currency?: string;
                        /** @enum {string} */
                        cycle?: "weekly" | "monthly" | "quarterly" | "yearly" | "custom";
                        customDays?: number | null;
                        /** Format: date */
                        startDate?: string;
                        trialEndDate?: string | null;
                        /** @enum {string} */
                        category?: "media" | "software" | "housing" | "utilities" | "insurance" | "telecom" | "fitness" | "other";
                        reminderLeadDays?: number;
                        /** @enum {string} */
                        status?: "active" | "trial" | "paused" | "cancelled";
                        autoPay?: boolean;
                        note?: string | null;
                        /** Format: date-time */
                        editedAt?: string;
                        correction?: boolean;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            name: string;
                            amountMinor: number;
                            currency: string;
                            /** @enum {string} */
                            cycle: "weekly" | "monthly" | "quarterly" | "yearly" | "custom";
                            customDays: number | null;
                            /** Format: date */
                            startDate: string;
                            trialEndDate: string | null;
                            /** @enum {string} */
                            category: "media" | "software" | "housing" | "utilities" | "insurance" | "telecom" | "fitness" | "other";
                            reminderLeadDays: number;
                            /** @enum {string} */
                            status: "active" | "trial" | "paused" | "cancelled";
                            autoPay: boolean;
                            note: string | null;
                            id: string;
                            ownerId: string;
                            nextDueDate: string | null;
                            attachmentIds: string[];
                            upcoming: string[];
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        trace?: never;
    };
    "/expenses/{id}/payments": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: {
            parameters: {
                query?: {
                    limit?: number;
                    cursor?: string;
                };
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            items: components["schemas"]["PaymentRecord"][];
                            nextCursor: string | null;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/expenses/{id}/payments/{dueDate}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                    dueDate: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        /** @enum {string} */
                        state: "due" | "paid" | "skipped";
                        amountMinor?: number;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["PaymentRecord"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sync": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        cursor: number;
                        sentAt: number;
                        edits: ({
                            /** Format: uuid */
                            id: string;
                        } & {
                            [key: string]: unknown;
                        })[];
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            now: number;
                            refused: {
                                id: string;
                                error: components["schemas"]["Error"];
                            }[];
                            changes: {
                                user?: {
                                    saved: components["schemas"]["User"][];
                                    removed: string[];
                                };
                                expense?: {
                                    saved: components["schemas"]["ExpenseRecord"][];
                                    removed: string[];
                                };
                                notification?: {
                                    saved: components["schemas"]["Notification"][];
                                    removed: string[];
                                };
                                split?: {
                                    saved: components["schemas"]["SplitRecord"][];
                                    removed: string[];
                                };
                                subscription?: {
                                    saved: components["schemas"]["CustomerSubscription"][];
                                    removed: string[];
                                };
                                budget?: {
                                    saved: {
                                        id: string;
                                        ownerId: string;
                                        month: string;
                                        currency: string;
                                        totalLimitMinor: number;
                                        categoryLimits: {
                                            [key: string]: number;
                                        };
                                    }[];
                                    removed: string[];
                                };
                            };
                            cursor: number;
                            more: boolean;
                            reset?: boolean;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/budgets/{month}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    month: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Budget"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        put: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    month: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        totalLimitMinor: number;
                        categoryLimits?: {
                            [key: string]: number;
                        };
                        currency?: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Budget"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        post?: never;
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    month: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/delete": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: {
            parameters: {
                query?: {
                    limit?: number;
                    cursor?: string;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            items: components["schemas"]["Notification"][];
                            nextCursor: string | null;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications/read": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        ids: string[];
                    };
                };
            };
            responses: {
                /** @description Default Response */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        ErrorInput: {
            code: string;
            message: string;
            fields?: {
                [key: string]: string;
            };
        };
        UserInput: {
            id: string;
            email: string;
            emailVerified: boolean;
            hasPassword: boolean;
            displayName: string;
            /** @enum {string} */
            mode: "personal" | "provider";
            defaultCurrency: string;
            reminderHour: number;
            timeZone: string;
            pushToken: string | null;
            deletionRequestedAt: string | null;
            /** Format: date-time */
            createdAt: string;
        };
        SessionInput: {
            token: string;
            user: components["schemas"]["UserInput"];
            passwordRevoked?: boolean;
        };
        AttachmentInput: {
            id: string;
            ownerId: string;
            expenseId: string;
            name: string;
            /** @enum {string} */
            kind: "photo" | "file";
            /** @enum {string} */
            mime: "image/jpeg" | "image/png" | "application/pdf";
            sizeBytes: number;
            storageKey: string;
        };
        CustomerSubscriptionInput: {
            id: string;
            planId: string;
            planName: string;
            businessName: string;
            payerUserId: string | null;
            payerEmail: string;
            payerName: string;
            amountMinor: number;
            currency: string;
            /** @enum {string} */
            interval: "weekly" | "monthly" | "quarterly" | "yearly";
            /** @enum {string} */
            state: "trialing" | "active" | "past_due" | "cancelled" | "failed";
            nextChargeAt: string | null;
            retryCount: number;
            accessUntil: string | null;
            cardAuthRef: string;
            externalSubCode: string;
            failureReason: ("card_declined" | "insufficient_funds" | "expired_card" | "voided") | null;
            chargePending: boolean;
            retryNowFrom: string | null;
            retryReminderDate: string | null;
            /** @enum {string} */
            opening: "charge" | "trial" | "carry_over";
            anchorDate: string;
            paidPeriods: number;
            /** Format: date-time */
            createdAt: string;
            endedAt: string | null;
        };
        ChargeAttemptInput: {
            id: string;
            subscriptionId: string;
            /** Format: date-time */
            attemptedAt: string;
            amountMinor: number;
            /** @enum {string} */
            result: "success" | "failed" | "pending";
            failureReason: ("card_declined" | "insufficient_funds" | "expired_card" | "voided") | null;
            externalRef: string | null;
            /** @enum {string} */
            cause: "scheduled" | "retry" | "retry_now" | "new_card";
            periodDate: string;
        };
        SettlementInput: {
            id: string;
            providerId: string;
            amountMinor: number;
            currency: string;
            /** Format: date-time */
            settledAt: string;
            externalId: string;
        };
        DashboardInput: {
            currency: string;
            mrrMinor: number;
            collectedThisMonthMinor: number;
            recoveredThisMonthMinor: number;
            awaitingRetryMinor: number;
            revenueByMonth: {
                month: string;
                amountMinor: number;
                growthPercent: number | null;
            }[];
            otherCurrencies: {
                currency: string;
                mrrMinor: number;
                collectedThisMonthMinor: number;
                recoveredThisMonthMinor: number;
                awaitingRetryMinor: number;
                revenueByMonth: {
                    month: string;
                    amountMinor: number;
                    growthPercent: number | null;
                }[];
            }[];
            activeCustomers: number;
            awaitingRetry: number;
            retries: components["schemas"]["CustomerSubscriptionInput"][];
            settlements: components["schemas"]["SettlementInput"][];
            planCount: number;
            testMode: boolean;
        };
        ProviderInput: {
            id: string;
            userId: string;
            businessName: string;
            settlementAccountRef: string;
            payoutCurrency: string;
        };
        PlanInput: {
            id: string;
            name: string;
            description: string | null;
            amountMinor: number;
            currency: string;
            /** @enum {string} */
            interval: "weekly" | "monthly" | "quarterly" | "yearly";
            trialDays: number;
            archived: boolean;
            providerId: string;
            externalPlanCode: string;
            subscribers: number;
            inviteUrl: string;
        };
        PlanOfferInput: {
            id: string;
            name: string;
            description: string | null;
            amountMinor: number;
            currency: string;
            /** @enum {string} */
            interval: "weekly" | "monthly" | "quarterly" | "yearly";
            trialDays: number;
            archived: boolean;
            businessName: string;
            firstChargeAt: string | null;
            subscriptionId: string | null;
            testMode: boolean;
        };
        BudgetInput: {
            id: string;
            ownerId: string;
            month: string;
            currency: string;
            totalLimitMinor: number;
            categoryLimits: {
                [key: string]: number;
            };
            setFor: string;
            projectedMinor: number;
            paidMinor: number;
        };
        ExpenseInput: {
            name: string;
            amountMinor: number;
            currency: string;
            /** @enum {string} */
            cycle: "weekly" | "monthly" | "quarterly" | "yearly" | "custom";
            customDays: number | null;
            /** Format: date */
            startDate: string;
            trialEndDate: string | null;
            /** @enum {string} */
            category: "media" | "software" | "housing" | "utilities" | "insurance" | "telecom" | "fitness" | "other";
            reminderLeadDays: number;
            /** @enum {string} */
            status: "active" | "trial" | "paused" | "cancelled";
            autoPay: boolean;
            note: string | null;
            id: string;
            ownerId: string;
            nextDueDate: string | null;
            attachmentIds: string[];
        };
        PaymentRecordInput: {
            amountMinor: number;
            currency: string;
            id: string;
            expenseId: string;
            /** Format: date */
            dueDate: string;
            paidAt: string | null;
            /** @enum {string} */
            state: "due" | "paid" | "skipped";
        };
        ExpenseRecordInput: {
            name: string;
            /** @enum {string} */
            category: "media" | "software" | "housing" | "utilities" | "insurance" | "telecom" | "fitness" | "other";
            reminderLeadDays: number;
            note: string | null;
            id: string;
            addedOn: string;
            stamps: {
                name: number;
                category: number;
                reminderLeadDays: number;
                note: number;
            };
            terms: {
                price: {
                    from: string;
                    at: number;
                    value: {
                        amountMinor: number;
                        currency: string;
                    };
                }[];
                cadence: {
                    from: string;
                    at: number;
                    value: {
                        /** @enum {string} */
                        cycle: "weekly" | "monthly" | "quarterly" | "yearly" | "custom";
                        customDays: number | null;
                    };
                }[];
                startDate: {
                    from: string;
                    at: number;
                    value: string;
                }[];
                trialEndDate: {
                    from: string;
                    at: number;
                    value: string | null;
                }[];
                status: {
                    from: string;
                    at: number;
                    /** @enum {string} */
                    value: "active" | "paused" | "cancelled";
                }[];
                autoPay: {
                    from: string;
                    at: number;
                    value: boolean;
                }[];
            };
            marks: {
                [key: string]: {
                    /** @enum {string} */
                    state: "due" | "paid" | "skipped";
                    at: number;
                    on: string;
                    since?: number;
                    price?: {
                        amountMinor: number;
                        currency: string;
                    };
                };
            };
            corrections: {
                [key: string]: {
                    at: number;
                    price: {
                        amountMinor: number;
                        currency: string;
                    };
                };
            };
        };
        NotificationInput: {
            id: string;
            userId: string;
            /** @enum {string} */
            type: "due_soon" | "trial_ending" | "over_budget" | "split_request" | "split_answered" | "split_ended" | "share_changed" | "share_paid" | "charge_failed" | "charge_retry" | "charge_success" | "subscription_ended";
            /** @enum {string} */
            topic: "expense" | "split" | "budget" | "subscription" | "customer";
            refId: string;
            keys: string[];
            message: string;
            params: {
                [key: string]: string | number;
            };
            /** Format: date-time */
            sentAt: string;
            read: boolean;
        };
        SplitInput: {
            amountMinor: number;
            currency: string;
            name: string;
            /** @enum {string} */
            category: "media" | "software" | "housing" | "utilities" | "insurance" | "telecom" | "fitness" | "other";
            /** @enum {string} */
            cycle: "weekly" | "monthly" | "quarterly" | "yearly" | "custom";
            customDays: number | null;
            nextDueDate: string | null;
            id: string;
            expenseId: string;
            ownerId: string;
            /** @enum {string} */
            method: "equal" | "percent" | "fixed";
            version: number;
            ended: boolean;
            members: {
                userId: string | null;
                email: string;
                displayName: string | null;
                paidForDueDate: string | null;
                balance: {
                    amountMinor: number;
                    currency: string;
                }[];
                shareMinor: number;
                percent: number | null;
                /** @enum {string} */
                inviteState: "invited" | "accepted" | "declined";
                inviteUrl: string | null;
            }[];
            formerMembers: {
                userId: string | null;
                email: string;
                displayName: string | null;
                paidForDueDate: string | null;
                balance: {
                    amountMinor: number;
                    currency: string;
                }[];
            }[];
            mailsInvitations: boolean;
        };
        SharePaymentInput: {
            /** Format: date */
            dueDate: string;
            email: string;
            shareMinor: number;
            currency: string;
            paidAt: string | null;
            paidMinor: number;
            waivedMinor: number;
            owedMinor: number;
        };
        InvitationInput: {
            amountMinor: number;
            currency: string;
            name: string;
            /** @enum {string} */
            category: "media" | "software" | "housing" | "utilities" | "insurance" | "telecom" | "fitness" | "other";
            /** @enum {string} */
            cycle: "weekly" | "monthly" | "quarterly" | "yearly" | "custom";
            customDays: number | null;
            nextDueDate: string | null;
            ownerName: string;
            ownerEmail: string;
            email: string;
            people: number;
            shareMinor: number;
            owed: {
                amountMinor: number;
                currency: string;
            }[];
        };
        SplitRecordInput: {
            id: string;
            expenseId: string;
            ownerId: string;
            timeZone: string;
            version: number;
            /** @enum {string} */
            status: "running" | "ended" | "deleted";
            bill: {
                name: string;
                /** @enum {string} */
                category: "media" | "software" | "housing" | "utilities" | "insurance" | "telecom" | "fitness" | "other";
                reminderLeadDays: number;
                addedOn: string;
                terms: {
                    price: {
                        from: string;
                        at: number;
                        value: {
                            amountMinor: number;
                            currency: string;
                        };
                    }[];
                    cadence: {
                        from: string;
                        at: number;
                        value: {
                            /** @enum {string} */
                            cycle: "weekly" | "monthly" | "quarterly" | "yearly" | "custom";
                            customDays: number | null;
                        };
                    }[];
                    startDate: {
                        from: string;
                        at: number;
                        value: string;
                    }[];
                    trialEndDate: {
                        from: string;
                        at: number;
                        value: string | null;
                    }[];
                    status: {
                        from: string;
                        at: number;
                        /** @enum {string} */
                        value: "active" | "paused" | "cancelled";
                    }[];
                    autoPay: {
                        from: string;
                        at: number;
                        value: boolean;
                    }[];
                };
                marks: {
                    [key: string]: {
                        /** @enum {string} */
                        state: "due" | "paid" | "skipped";
                        at: number;
                        on: string;
                        since?: number;
                        price?: {
                            amountMinor: number;
                            currency: string;
                        };
                    };
                };
                corrections: {
                    [key: string]: {
                        at: number;
                        price: {
                            amountMinor: number;
                            currency: string;
                        };
                    };
                };
            };
            seats: {
                id: number;
                email: string;
                userId: string | null;
                name: string | null;
                /** @enum {string} */
                state: "invited" | "accepted" | "declined" | "withdrawn" | "left" | "removed" | "erased";
                joined: boolean;
                nudgedOn: string | null;
                inviteUrl: string | null;
            }[];
            arrangements: {
                from: string;
                arrangement: {
                    /** @enum {string} */
                    method: "equal" | "percent" | "fixed";
                    parts: {
                        seat: number;
                        weight: number;
                    }[];
                    price: {
                        amountMinor: number;
                        currency: string;
                    };
                } | null;
            }[];
            kept: {
                [key: string]: {
                    /** @enum {string} */
                    method: "equal" | "percent" | "fixed";
                    parts: {
                        seat: number;
                        weight: number;
                    }[];
                    price: {
                        amountMinor: number;
                        currency: string;
                    };
                };
            };
            transfers: {
                [key: string]: {
                    amountMinor: number;
                    currency: string;
                    seat: number;
                    /** @enum {string} */
                    kind: "paid" | "waived";
                    at: number;
                }[];
            };
            mailsInvitations: boolean;
        };
        Error: {
            code: string;
            message: string;
            fields?: {
                [key: string]: string;
            };
        };
        User: {
            id: string;
            email: string;
            emailVerified: boolean;
            hasPassword: boolean;
            displayName: string;
            /** @enum {string} */
            mode: "personal" | "provider";
            defaultCurrency: string;
            reminderHour: number;
            timeZone: string;
            pushToken: string | null;
            deletionRequestedAt: string | null;
            /** Format: date-time */
            createdAt: string;
        };
        Session: {
            token: string;
            user: components["schemas"]["User"];
            passwordRevoked?: boolean;
        };
        Attachment: {
            id: string;
            ownerId: string;
            expenseId: string;
            name: string;
            /** @enum {string} */
            kind: "photo" | "file";
            /** @enum {string} */
            mime: "image/jpeg" | "image/png" | "application/pdf";
            sizeBytes: number;
            storageKey: string;
        };
        CustomerSubscription: {
            id: string;
            planId: string;
            planName: string;
            businessName: string;
            payerUserId: string | null;
            payerEmail: string;
            payerName: string;
            amountMinor: number;
            currency: string;
            /** @enum {string} */
            interval: "weekly" | "monthly" | "quarterly" | "yearly";
            /** @enum {string} */
            state: "trialing" | "active" | "past_due" | "cancelled" | "failed";
            nextChargeAt: string | null;
            retryCount: number;
            accessUntil: string | null;
            cardAuthRef: string;
            externalSubCode: string;
            failureReason: ("card_declined" | "insufficient_funds" | "expired_card" | "voided") | null;
            chargePending: boolean;
            retryNowFrom: string | null;
            retryReminderDate: string | null;
            /** @enum {string} */
            opening: "charge" | "trial" | "carry_over";
            anchorDate: string;
            paidPeriods: number;
            /** Format: date-time */
            createdAt: string;
            endedAt: string | null;
        };
        ChargeAttempt: {
            id: string;
            subscriptionId: string;
            /** Format: date-time */
            attemptedAt: string;
            amountMinor: number;
            /** @enum {string} */
            result: "success" | "failed" | "pending";
            failureReason: ("card_declined" | "insufficient_funds" | "expired_card" | "voided") | null;
            externalRef: string | null;
            /** @enum {string} */
            cause: "scheduled" | "retry" | "retry_now" | "new_card";
            periodDate: string;
        };
        Settlement: {
            id: string;
            providerId: string;
            amountMinor: number;
            currency: string;
            /** Format: date-time */
            settledAt: string;
            externalId: string;
        };
        Dashboard: {
            currency: string;
            mrrMinor: number;
            collectedThisMonthMinor: number;
            recoveredThisMonthMinor: number;
            awaitingRetryMinor: number;
            revenueByMonth: {
                month: string;
                amountMinor: number;
                growthPercent: number | null;
            }[];
            otherCurrencies: {
                currency: string;
                mrrMinor: number;
                collectedThisMonthMinor: number;
                recoveredThisMonthMinor: number;
                awaitingRetryMinor: number;
                revenueByMonth: {
                    month: string;
                    amountMinor: number;
                    growthPercent: number | null;
                }[];
            }[];
            activeCustomers: number;
            awaitingRetry: number;
            retries: components["schemas"]["CustomerSubscription"][];
            settlements: components["schemas"]["Settlement"][];
            planCount: number;
            testMode: boolean;
        };
        Provider: {
            id: string;
            userId: string;
            businessName: string;
            settlementAccountRef: string;
            payoutCurrency: string;
        };
        Plan: {
            id: string;
            name: string;
            description: string | null;
            amountMinor: number;
            currency: string;
            /** @enum {string} */
            interval: "weekly" | "monthly" | "quarterly" | "yearly";
            trialDays: number;
            archived: boolean;
            providerId: string;
            externalPlanCode: string;
            subscribers: number;
            inviteUrl: string;
        };
        PlanOffer: {
            id: string;
            name: string;
            description: string | null;
            amountMinor: number;
            currency: string;
            /** @enum {string} */
            interval: "weekly" | "monthly" | "quarterly" | "yearly";
            trialDays: number;
            archived: boolean;
            businessName: string;
            firstChargeAt: string | null;
            subscriptionId: string | null;
            testMode: boolean;
        };
        Budget: {
            id: string;
            ownerId: string;
            month: string;
            currency: string;
            totalLimitMinor: number;
            categoryLimits: {
                [key: string]: number;
            };
            setFor: string;
            projectedMinor: number;
            paidMinor: number;
        };
        Expense: {
            name: string;
            amountMinor: number;
            currency: string;
            /** @enum {string} */
            cycle: "weekly" | "monthly" | "quarterly" | "yearly" | "custom";
            customDays: number | null;
            /** Format: date */
            startDate: string;
            trialEndDate: string | null;
            /** @enum {string} */
            category: "media" | "software" | "housing" | "utilities" | "insurance" | "telecom" | "fitness" | "other";
            reminderLeadDays: number;
            /** @enum {string} */
            status: "active" | "trial" | "paused" | "cancelled";
            autoPay: boolean;
            note: string | null;
            id: string;
            ownerId: string;
            nextDueDate: string | null;
            attachmentIds: string[];
        };
        PaymentRecord: {
            amountMinor: number;
            currency: string;
            id: string;
            expenseId: string;
            /** Format: date */
            dueDate: string;
            paidAt: string | null;
            /** @enum {string} */
            state: "due" | "paid" | "skipped";
        };
        ExpenseRecord: {
            name: string;
            /** @enum {string} */
            category: "media" | "software" | "housing" | "utilities" | "insurance" | "telecom" | "fitness" | "other";
            reminderLeadDays: number;
            note: string | null;
            id: string;
            addedOn: string;
            stamps: {
                name: number;
                category: number;
                reminderLeadDays: number;
                note: number;
            };
            terms: {
                price: {
                    from: string;
                    at: number;
                    value: {
                        amountMinor: number;
                        currency: string;
                    };
                }[];
                cadence: {
                    from: string;
                    at: number;
                    value: {
                        /** @enum {string} */
                        cycle: "weekly" | "monthly" | "quarterly" | "yearly" | "custom";
                        customDays: number | null;
                    };
                }[];
                startDate: {
                    from: string;
                    at: number;
                    value: string;
                }[];
                trialEndDate: {
                    from: string;
                    at: number;
                    value: string | null;
                }[];
                status: {
                    from: string;
                    at: number;
                    /** @enum {string} */
                    value: "active" | "paused" | "cancelled";
                }[];
                autoPay: {
                    from: string;
                    at: number;
                    value: boolean;
                }[];
            };
            marks: {
                [key: string]: {
                    /** @enum {string} */
                    state: "due" | "paid" | "skipped";
                    at: number;
                    on: string;
                    since?: number;
                    price?: {
                        amountMinor: number;
                        currency: string;
                    };
                };
            };
            corrections: {
                [key: string]: {
                    at: number;
                    price: {
                        amountMinor: number;
                        currency: string;
                    };
                };
            };
        };
        Notification: {
            id: string;
            userId: string;
            /** @enum {string} */
            type: "due_soon" | "trial_ending" | "over_budget" | "split_request" | "split_answered" | "split_ended" | "share_changed" | "share_paid" | "charge_failed" | "charge_retry" | "charge_success" | "subscription_ended";
            /** @enum {string} */
            topic: "expense" | "split" | "budget" | "subscription" | "customer";
            refId: string;
            keys: string[];
            message: string;
            params: {
                [key: string]: string | number;
            };
            /** Format: date-time */
            sentAt: string;
            read: boolean;
        };
        Split: {
            amountMinor: number;
            currency: string;
            name: string;
            /** @enum {string} */
            category: "media" | "software" | "housing" | "utilities" | "insurance" | "telecom" | "fitness" | "other";
            /** @enum {string} */
            cycle: "weekly" | "monthly" | "quarterly" | "yearly" | "custom";
            customDays: number | null;
            nextDueDate: string | null;
            id: string;
            expenseId: string;
            ownerId: string;
            /** @enum {string} */
            method: "equal" | "percent" | "fixed";
            version: number;
            ended: boolean;
            members: {
                userId: string | null;
                email: string;
                displayName: string | null;
                paidForDueDate: string | null;
                balance: {
                    amountMinor: number;
                    currency: string;
                }[];
                shareMinor: number;
                percent: number | null;
                /** @enum {string} */
                inviteState: "invited" | "accepted" | "declined";
                inviteUrl: string | null;
            }[];
            formerMembers: {
                userId: string | null;
                email: string;
                displayName: string | null;
                paidForDueDate: string | null;
                balance: {
                    amountMinor: number;
                    currency: string;
                }[];
            }[];
            mailsInvitations: boolean;
        };
        SharePayment: {
            /** Format: date */
            dueDate: string;
            email: string;
            shareMinor: number;
            currency: string;
            paidAt: string | null;
            paidMinor: number;
            waivedMinor: number;
            owedMinor: number;
        };
        Invitation: {
            amountMinor: number;
            currency: string;
            name: string;
            /** @enum {string} */
            category: "media" | "software" | "housing" | "utilities" | "insurance" | "telecom" | "fitness" | "other";
            /** @enum {string} */
            cycle: "weekly" | "monthly" | "quarterly" | "yearly" | "custom";
            customDays: number | null;
            nextDueDate: string | null;
            ownerName: string;
            ownerEmail: string;
            email: string;
            people: number;
            shareMinor: number;
            owed: {
                amountMinor: number;
                currency: string;
            }[];
        };
        SplitRecord: {
            id: string;
            expenseId: string;
            ownerId: string;
            timeZone: string;
            version: number;
            /** @enum {string} */
            status: "running" | "ended" | "deleted";
            bill: {
                name: string;
                /** @enum {string} */
                category: "media" | "software" | "housing" | "utilities" | "insurance" | "telecom" | "fitness" | "other";
                reminderLeadDays: number;
                addedOn: string;
                terms: {
                    price: {
                        from: string;
                        at: number;
                        value: {
                            amountMinor: number;
                            currency: string;
                        };
                    }[];
                    cadence: {
                        from: string;
                        at: number;
                        value: {
                            /** @enum {string} */
                            cycle: "weekly" | "monthly" | "quarterly" | "yearly" | "custom";
                            customDays: number | null;
                        };
                    }[];
                    startDate: {
                        from: string;
                        at: number;
                        value: string;
                    }[];
                    trialEndDate: {
                        from: string;
                        at: number;
                        value: string | null;
                    }[];
                    status: {
                        from: string;
                        at: number;
                        /** @enum {string} */
                        value: "active" | "paused" | "cancelled";
                    }[];
                    autoPay: {
                        from: string;
                        at: number;
                        value: boolean;
                    }[];
                };
                marks: {
                    [key: string]: {
                        /** @enum {string} */
                        state: "due" | "paid" | "skipped";
                        at: number;
                        on: string;
                        since?: number;
                        price?: {
                            amountMinor: number;
                            currency: string;
                        };
                    };
                };
                corrections: {
                    [key: string]: {
                        at: number;
                        price: {
                            amountMinor: number;
                            currency: string;
                        };
                    };
                };
            };
            seats: {
                id: number;
                email: string;
                userId: string | null;
                name: string | null;
                /** @enum {string} */
                state: "invited" | "accepted" | "declined" | "withdrawn" | "left" | "removed" | "erased";
                joined: boolean;
                nudgedOn: string | null;
                inviteUrl: string | null;
            }[];
            arrangements: {
                from: string;
                arrangement: {
                    /** @enum {string} */
                    method: "equal" | "percent" | "fixed";
                    parts: {
                        seat: number;
                        weight: number;
                    }[];
                    price: {
                        amountMinor: number;
                        currency: string;
                    };
                } | null;
            }[];
            kept: {
                [key: string]: {
                    /** @enum {string} */
                    method: "equal" | "percent" | "fixed";
                    parts: {
                        seat: number;
                        weight: number;
                    }[];
                    price: {
                        amountMinor: number;
                        currency: string;
                    };
                };
            };
            transfers: {
                [key: string]: {
                    amountMinor: number;
                    currency: string;
                    seat: number;
                    /** @enum {string} */
                    kind: "paid" | "waived";
                    at: number;
                }[];
            };
            mailsInvitations: boolean;
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export type operations = Record<string, never>;
